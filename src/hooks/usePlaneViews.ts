import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import type { DerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { PLANES } from '../drawing/stage/Planes';
import type { Plane } from '../drawing/stage/Planes';
import { newViewId, placePicture, retirePicture } from '../services/pictureViews';
import type { Placement, Size } from '../types/geometry';

interface PlaneViews {
  /** Bottom first. */
  viewIds: number[];
  /** Takes over the picture. `resting` is where the paper lies, or null during a pinch. */
  show(plane: Plane, picture: SkPicture, resting: Placement | null): void;
}

/** Keeps each plane's newest picture on its view. A pinch moves them on the UI thread alone. */
export function usePlaneViews(paper: Size, placement: DerivedValue<Placement>): PlaneViews {
  const viewIds = useMemo(() => PLANES.map(newViewId), []);
  // Only worklets touch this array, in place.
  const pictures = useSharedValue<(SkPicture | undefined)[]>([]);

  useAnimatedReaction(
    () => placement.get(),
    (now) => {
      pictures.get().forEach((picture, index) => {
        if (picture) placePicture(viewIds[index], picture, now, paper);
      });
    },
  );

  useEffect(
    () => () => {
      viewIds.forEach((viewId) => retirePicture(viewId));
      scheduleOnUI(() => {
        'worklet';
        pictures
          .get()
          .splice(0)
          .forEach((picture) => picture?.dispose());
        viewIds.forEach((viewId) => retirePicture(viewId));
      });
    },
    [pictures, viewIds],
  );

  return useMemo(() => {
    const keep = (index: number, picture: SkPicture, placed: boolean): void => {
      'worklet';
      const held = pictures.get();
      held[index]?.dispose();
      held[index] = picture;
      if (!placed) placePicture(viewIds[index], picture, placement.get(), paper);
    };
    return {
      viewIds,
      show(plane, picture, resting) {
        const index = PLANES.indexOf(plane);
        // Going by way of the UI thread could cost the ink a frame.
        if (resting) placePicture(viewIds[index], picture, resting, paper);
        scheduleOnUI(keep, index, picture, resting !== null);
      },
    };
  }, [paper, pictures, placement, viewIds]);
}
