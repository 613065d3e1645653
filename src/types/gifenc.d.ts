// gifenc ships no types. These cover the calls that the app makes.
declare module 'gifenc' {
  export type Rgb = number[];

  export interface GifEncoder {
    writeHeader(): void;
    writeFrame(
      indices: Uint8Array,
      width: number,
      height: number,
      options: { first: boolean; palette?: Rgb[]; delay: number; dispose: number },
    ): void;
    finish(): void;
    bytes(): Uint8Array;
    reset(): void;
  }

  export function GIFEncoder(options: { auto: boolean }): GifEncoder;
  export function quantize(rgba: Uint8Array, maxColors: number): Rgb[];
}
