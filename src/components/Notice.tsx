import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../config/theme';
import { strings } from '../i18n';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { UiText } from './UiText';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The Retry button's is this with `-retry`. */
  testID: string;
  onRetry?: () => void;
  /** Other buttons. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed, and says what to do next. */
export function Notice({
  icon,
  title,
  message,
  testID,
  onRetry,
  children,
}: NoticeProps): ReactElement {
  return (
    <ScrollView testID={testID} contentContainerStyle={styles.notice}>
      <View style={styles.halo}>
        <Icon name={icon} size={sizes.iconHero} color="primary" />
      </View>
      <UiText role="heading" variant="heading" centered>
        {title}
      </UiText>
      {message !== undefined && (
        <UiText color="textSecondary" centered>
          {message}
        </UiText>
      )}
      <View style={styles.actions}>
        {onRetry && (
          <ActionButton label={strings.common.retry} testID={`${testID}-retry`} onPress={onRetry} />
        )}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
  halo: { padding: space.xl, borderRadius: radii.round, backgroundColor: colors.primarySoft },
  actions: { alignSelf: 'stretch', gap: space.md, marginTop: space.sm },
});
