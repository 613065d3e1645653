// The first four bytes of every PNG, and the last four.
const SIGNATURE = 0x89504e47;
const END_CHECKSUM = 0xae426082;
const SHORTEST_PNG = 57;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

/** Refuses a file that was cut short, or claims an absurd size, without decoding it. */
export function isWholePng(bytes: Uint8Array | null, largestSide: number): bytes is Uint8Array {
  if (!bytes || bytes.length < SHORTEST_PNG) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return (
    view.getUint32(0) === SIGNATURE &&
    view.getUint32(bytes.length - 4) === END_CHECKSUM &&
    view.getUint32(WIDTH_OFFSET) <= largestSide &&
    view.getUint32(HEIGHT_OFFSET) <= largestSide
  );
}
