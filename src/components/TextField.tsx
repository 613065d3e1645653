import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { colors, FIXED_TEXT_SCALE, radii, sizes, space, typeScale } from '../config/theme';
import { UiText } from './UiText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  testID: string;
  /** For a field that stands beside its own caption. A screen reader still says the label. */
  labelHidden?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  labelHidden,
  error,
  style,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const sheet = useBottomSheetInternal(true);
  return (
    <View style={[styles.field, style]}>
      {!labelHidden && <UiText variant="smallStrong">{label}</UiText>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}
        disableFullscreenUI
        {...inputProps}
        onFocus={(event) => {
          // A sheet rises over the keyboard only once it knows that the field is its own. Its
          // BottomSheetTextInput says so in this way, but throws on blur on the web.
          const { target } = event.nativeEvent;
          sheet?.animatedKeyboardState.set((keyboard) => ({ ...keyboard, target }));
          onFocus?.(event);
        }}
        style={[styles.input, error !== undefined && styles.invalid]}
      />
      {error !== undefined && (
        <UiText role="alert" variant="small" color="danger" testID={`${inputProps.testID}-error`}>
          {error}
        </UiText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    fontFamily: typeScale.text.fontFamily,
    fontSize: typeScale.text.fontSize,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});
