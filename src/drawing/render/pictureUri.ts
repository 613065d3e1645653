import type { SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';
import { makeSurface } from './pixels';

/** A small drawing as a PNG data URI. A Skia canvas for each would use up the web's GL contexts. */
export function pictureUri(size: Size, draw: (canvas: SkCanvas) => void): string {
  const surface = makeSurface(size);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return `data:image/png;base64,${png}`;
}
