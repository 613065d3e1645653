import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../config/theme';
import { strings } from '../i18n';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { UiText } from './UiText';

const TONES = {
  info: { icon: 'information-circle', ink: 'primary', ground: colors.primarySoft },
  success: { icon: 'checkmark-circle', ink: 'success', ground: colors.successTint },
  warning: { icon: 'warning', ink: 'warning', ground: colors.warningTint },
  danger: { icon: 'alert-circle', ink: 'danger', ground: colors.dangerTint },
} as const;

interface BannerProps {
  message: string;
  /** The close button's is this with `-dismiss`. */
  testID: string;
  tone?: keyof typeof TONES;
  action?: { label: string; testID: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  message,
  testID,
  tone = 'info',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { icon, ink, ground } = TONES[tone];
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: ground }]}>
      <Icon name={icon} size={sizes.iconSmall} color={ink} />
      <UiText role="alert" aria-live="polite" variant="smallStrong" style={styles.message}>
        {message}
      </UiText>
      {action && <ActionButton {...action} kind="plain" compact />}
      {onDismiss && (
        <IconButton
          icon="close"
          label={strings.common.dismiss}
          testID={`${testID}-dismiss`}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    borderRadius: radii.button,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
});
