import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';

interface ColorDotProps {
  color: string;
  ringed: boolean;
}

export function ColorDot({ color, ringed }: ColorDotProps): ReactElement {
  return (
    <View style={[styles.ring, ringed && styles.ringed]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    margin: 'auto',
    padding: space.xxs,
    borderRadius: radii.round,
    borderWidth: space.xxs,
    borderColor: 'transparent',
  },
  ringed: { borderColor: colors.primary },
  dot: {
    width: space.xxxl,
    height: space.xxxl,
    borderRadius: radii.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
});
