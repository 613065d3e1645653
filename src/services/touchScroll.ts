import type { View } from 'react-native';

/** On a phone, an active gesture already keeps a list from scrolling. Returns how to stop. */
export function holdTouchScroll(_view: View, _isHeld: () => boolean): () => void {
  return () => {};
}
