import { ClipOp } from '@shopify/react-native-skia';
import type { ISkiaViewApi, SkPicture } from '@shopify/react-native-skia';
import { recordPicture } from '../drawing/stage/recordPicture';
import type { Placement, Size } from '../types/geometry';

// Skia's <Canvas> never frees the pictures it makes on the web, and with them every tile they
// hold. So pictures go straight to SkiaPictureViews, through the call that <Canvas> itself uses.

declare global {
  var SkiaViewApi: ISkiaViewApi;
  /** By view id. Each JavaScript runtime has its own. */
  var placedPictures: Record<number, SkPicture | undefined> | undefined;
}

// Skia numbers its own views up from 1000.
let lastViewId = 1_000_000_000;

/** The `nativeID` for a SkiaPictureView. */
export function newViewId(): number {
  return ++lastViewId;
}

/** The web draws a view's picture later, so it may be freed only once another has its place. */
export function retirePicture(viewId: number, successor?: SkPicture): void {
  'worklet';
  const placed = (globalThis.placedPictures ??= {});
  placed[viewId]?.dispose();
  placed[viewId] = successor;
}

/** Shows a picture in paper coordinates, clipped to the paper. Works from either thread. */
export function placePicture(
  viewId: number,
  picture: SkPicture,
  { x, y, scale }: Placement,
  { width, height }: Size,
): void {
  'worklet';
  const placed = recordPicture((canvas) => {
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, false);
    canvas.drawPicture(picture);
  });
  globalThis.SkiaViewApi.setJsiProperty(viewId, 'picture', placed);
  retirePicture(viewId, placed);
}
