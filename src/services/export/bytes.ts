/** Takes the next part of a file. */
export type ByteSink = (bytes: Uint8Array) => void;

/** Big-endian, as PNG and MP4 store their numbers. */
export const uint16s = (...values: number[]): number[] =>
  values.flatMap((value) => [(value >>> 8) & 0xff, value & 0xff]);

export const uint32s = (...values: number[]): number[] =>
  values.flatMap((value) => uint16s(value >>> 16, value));

export const ascii = (text: string): number[] => [...text].map((letter) => letter.charCodeAt(0));

export function joinBytes(parts: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
