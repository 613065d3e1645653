import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, radii, sizes, space } from '../config/theme';
import { strings } from '../i18n';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Tappable } from './Tappable';
import { UiText } from './UiText';

export interface Segment<Value> {
  value: Value;
  label: string;
  testID: string;
  icon?: IconName;
  /** Shows the Pro lock. The segment still reports its tap. */
  locked?: boolean;
}

interface SegmentedChoiceProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  iconsOnly?: boolean;
  /** Equal widths, for short labels in rows that must line up. */
  even?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedChoice<Value>({
  label,
  segments,
  value,
  onChange,
  iconsOnly,
  even,
  style,
}: SegmentedChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const ink = chosen ? 'onPrimary' : 'text';
        return (
          <Tappable
            key={segment.testID}
            role="radio"
            aria-checked={chosen}
            label={segment.locked ? strings.common.locked(segment.label) : segment.label}
            testID={segment.testID}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, even && styles.even, chosen && styles.chosen]}
          >
            {segment.icon && <Icon name={segment.icon} size={sizes.iconSmall} color={ink} />}
            {!iconsOnly && (
              <UiText variant="smallStrong" color={ink} centered style={styles.label}>
                {segment.label}
              </UiText>
            )}
            {segment.locked && <LockBadge />}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.desk },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radii.button,
  },
  even: { flexBasis: 0, paddingHorizontal: 0 },
  chosen: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
