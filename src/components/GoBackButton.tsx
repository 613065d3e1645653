import type { ReactElement } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { strings } from '../i18n';
import { IconButton } from './IconButton';

interface GoBackButtonProps {
  testID: string;
}

export function GoBackButton({ testID }: GoBackButtonProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={strings.common.back}
      testID={testID}
      onPress={() => navigation.goBack()}
    />
  );
}
