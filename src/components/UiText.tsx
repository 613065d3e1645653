import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';
import { colors, FIXED_TEXT_SCALE, typeScale } from '../config/theme';
import type { ColorName, TypeVariant } from '../config/theme';

interface UiTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  centered?: boolean;
  /** For text in a control of fixed size: one line, with a limit to how far it is enlarged. */
  fixed?: boolean;
}

export function UiText({
  variant = 'text',
  color = 'text',
  centered,
  fixed,
  style,
  ...textProps
}: UiTextProps): ReactElement {
  return (
    <Text
      {...(fixed && { numberOfLines: 1, maxFontSizeMultiplier: FIXED_TEXT_SCALE })}
      {...textProps}
      style={[typeScale[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
