import { BlendMode } from '@shopify/react-native-skia';
import type { RasterView } from '../../types/geometry';
import { brushOf } from './brushes';
import type { StrokeStyle } from './brushes';
import type { InkMedium } from './InkMedium';
import { OutlineInk } from './outline/OutlineInk';
import { PigmentInk } from './pigment/PigmentInk';
import { Trail } from './Trail';

export interface PreparedStroke {
  medium: InkMedium;
  newTrail(): Trail;
}

export function blendModeOf({ kind }: StrokeStyle): BlendMode {
  return kind === 'eraser' ? BlendMode.DstOut : BlendMode.SrcOver;
}

/** The same parts draw a stroke live and finished. The caller disposes the medium. */
export function prepareStroke(
  stroke: StrokeStyle,
  view: RasterView,
  solid = false,
): PreparedStroke {
  const brush = brushOf(stroke);
  const { pigment, opacity = 1 } = brush;
  const share = solid ? pigment?.core : pigment?.spread;
  return {
    medium:
      pigment && !solid
        ? new PigmentInk(stroke, pigment, view)
        : new OutlineInk(stroke, brush, view, solid ? 1 : opacity),
    newTrail: () => new Trail(brush, stroke.size, view, share),
  };
}
