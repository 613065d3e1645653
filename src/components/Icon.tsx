import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Image, PixelRatio } from 'react-native';
import { GLYPHS } from '../config/glyphs';
import type { GlyphName } from '../config/glyphs';
import { colors, sizes } from '../config/theme';
import type { ColorName } from '../config/theme';
import { glyphUri } from '../drawing/render/glyphUri';

export type IconName = keyof typeof Ionicons.glyphMap | GlyphName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const isGlyph = (name: IconName): name is GlyphName => name in GLYPHS;

export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactElement {
  if (!isGlyph(name)) return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
  const uri = glyphUri(name, colors[color], PixelRatio.getPixelSizeForLayoutSize(size));
  return (
    <Image aria-hidden source={{ uri }} fadeDuration={0} style={{ width: size, height: size }} />
  );
}
