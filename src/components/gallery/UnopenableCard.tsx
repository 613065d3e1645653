import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../config/theme';
import { strings } from '../../i18n';
import type { StorageProblem } from '../../services/storage/StorageError';
import { ActionButton } from '../ActionButton';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { UiText } from '../UiText';

interface UnopenableCardProps {
  problem: StorageProblem;
  onDelete: () => void;
}

export function UnopenableCard({ problem, onDelete }: UnopenableCardProps): ReactElement {
  return (
    <Card testID="gallery-unopenable" style={styles.card}>
      <Icon name="alert-circle-outline" size={sizes.iconHero} color="warning" />
      <UiText variant="smallStrong" centered>
        {strings.storage.problems[problem]}
      </UiText>
      <ActionButton
        label={strings.common.delete}
        kind="secondary"
        compact
        testID="gallery-unopenable-delete"
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
});
