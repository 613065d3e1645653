import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import type { Point } from '../types/geometry';
import { clamp } from '../utils/numbers';

interface TrackDrag {
  gesture: PanGesture;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Reports where a view is touched or dragged, from 0 to 1 each way, `inset` in from its edges. */
export function useTrackDrag(inset: number, onMove: (share: Point) => void): TrackDrag {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const shareOf = (position: number, length: number): number =>
    clamp((position - inset) / Math.max(1, length - 2 * inset), 0, 1);
  const report = ({ x, y }: Point): void =>
    onMove({ x: shareOf(x, size.width), y: shareOf(y, size.height) });

  return {
    // Starting at once keeps a scroll view around the track from taking the drag.
    gesture: Gesture.Pan().runOnJS(true).minDistance(0).onBegin(report).onUpdate(report),
    onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
  };
}
