import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../config/theme';
import { strings } from '../i18n';
import { LockBadge } from './LockBadge';
import { Tappable } from './Tappable';
import { UiText } from './UiText';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
  /** Shows the Pro lock. The row still reports its tap. */
  locked?: boolean;
  disabled?: boolean;
  /** Small text on one line, for a tool bar. */
  compact?: boolean;
}

/** The whole row is the switch, since the stock one alone is under 44 points high. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  locked,
  compact,
  ...control
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      {...control}
      role="switch"
      aria-checked={value}
      label={locked ? strings.common.locked(label) : label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <UiText variant={compact ? 'smallStrong' : 'strong'} fixed={compact}>
          {label}
        </UiText>
        {hint !== undefined && (
          <UiText variant="small" color="textSecondary">
            {hint}
          </UiText>
        )}
      </View>
      {locked && <LockBadge />}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: 2 * space.xxl,
    padding: space.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: {
    width: space.xxl,
    height: space.xxl,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
