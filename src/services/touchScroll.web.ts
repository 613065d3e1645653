import type { View } from 'react-native';

/** A browser would take a dragging finger for a scroll, and cancel the drag. */
export function holdTouchScroll(view: View, isHeld: () => boolean): () => void {
  const element = view as unknown as HTMLElement;
  const hold = (event: TouchEvent): void => {
    if (isHeld()) event.preventDefault();
  };
  element.addEventListener('touchmove', hold, { passive: false });
  return () => element.removeEventListener('touchmove', hold);
}
