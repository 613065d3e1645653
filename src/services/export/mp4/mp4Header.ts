import type { Size } from '../../../types/geometry';
import { ascii, joinBytes, uint16s, uint32s } from '../bytes';

export interface Mp4Track {
  size: Size;
  fps: number;
  /** The encoder's AVCDecoderConfigurationRecord. */
  decoderConfig: Uint8Array;
  colorSpace?: VideoColorSpaceInit;
  /** One for each tick, in the order shown. */
  samples: { length: number; isKey: boolean }[];
}

type Bytes = ArrayLike<number>;

const UNITS_PER_TICK = 1000;
const FIXED_ONE = 0x10000;
const IDENTITY_MATRIX = uint32s(FIXED_ONE, 0, 0, 0, FIXED_ONE, 0, 0, 0, 0x40000000);
const TRACK_ID = 1;
const ENABLED_IN_MOVIE = 3;
const UNDETERMINED_LANGUAGE = 0x55c4;
// Code points from ITU-T H.273.
const COLOR_CODES: Record<string, number> = {
  bt709: 1,
  bt470bg: 5,
  smpte170m: 6,
  'iec61966-2-1': 13,
};
const UNSPECIFIED_COLOR = 2;

const zeros = (count: number): Bytes => new Uint8Array(count);

function box(type: string, ...content: Bytes[]): Uint8Array {
  const body = joinBytes(content);
  return joinBytes([uint32s(body.length + 8), ascii(type), body]);
}

/** A box that starts with version 0 and flags. */
const fullBox = (type: string, flags: number, ...content: Bytes[]): Uint8Array =>
  box(type, uint32s(flags), ...content);

const table = (entries: number[]): Bytes =>
  joinBytes([entries.length, ...entries].map((entry) => uint32s(entry)));

/** Everything in a one-track MP4 (ISO 14496-12) that comes before the samples' own bytes. */
export function mp4Header(track: Mp4Track): Uint8Array<ArrayBuffer> {
  const dataLength = track.samples.reduce((total, sample) => total + sample.length, 0);
  const header = (dataOffset: number): Uint8Array<ArrayBuffer> =>
    joinBytes([
      box('ftyp', ascii('isom'), uint32s(0x200), ascii('isomiso2avc1mp41')),
      movieBox(track, dataOffset),
      uint32s(dataLength + 8),
      ascii('mdat'),
    ]);
  return header(header(0).length);
}

function movieBox(track: Mp4Track, dataOffset: number): Bytes {
  const { size, fps, samples } = track;
  const duration = samples.length * UNITS_PER_TICK;
  const clock = uint32s(0, 0, fps * UNITS_PER_TICK, duration);
  const normalRateAndVolume = [...uint32s(FIXED_ONE), ...uint16s(0x100)];
  const movieHeader = [clock, normalRateAndVolume, zeros(10), IDENTITY_MATRIX, zeros(24)];
  const trackHeader = [uint32s(0, 0, TRACK_ID, 0, duration), zeros(16), IDENTITY_MATRIX];
  const shownSize = uint32s(size.width * FIXED_ONE, size.height * FIXED_ONE);
  return box(
    'moov',
    fullBox('mvhd', 0, ...movieHeader, uint32s(TRACK_ID + 1)),
    box(
      'trak',
      fullBox('tkhd', ENABLED_IN_MOVIE, ...trackHeader, shownSize),
      box(
        'mdia',
        fullBox('mdhd', 0, clock, uint16s(UNDETERMINED_LANGUAGE, 0)),
        fullBox('hdlr', 0, zeros(4), ascii('vide'), zeros(13)),
        box(
          'minf',
          fullBox('vmhd', 1, zeros(8)),
          box('dinf', fullBox('dref', 0, uint32s(1), fullBox('url ', 1))),
          sampleTableBox(track, dataOffset),
        ),
      ),
    ),
  );
}

/** All the samples last equally long and lie in one chunk. */
function sampleTableBox(track: Mp4Track, dataOffset: number): Bytes {
  const { samples } = track;
  return box(
    'stbl',
    fullBox('stsd', 0, uint32s(1), sampleEntryBox(track)),
    fullBox('stts', 0, uint32s(1, samples.length, UNITS_PER_TICK)),
    fullBox('stss', 0, table(samples.flatMap(({ isKey }, index) => (isKey ? [index + 1] : [])))),
    fullBox('stsc', 0, uint32s(1, 1, samples.length, 1)),
    fullBox('stsz', 0, uint32s(0), table(samples.map(({ length }) => length))),
    fullBox('stco', 0, table([dataOffset])),
  );
}

function sampleEntryBox({ size, decoderConfig, colorSpace = {} }: Mp4Track): Bytes {
  const { primaries, transfer, matrix, fullRange } = colorSpace;
  const colorCodes = [primaries, transfer, matrix].map(
    (name) => COLOR_CODES[name ?? ''] ?? UNSPECIFIED_COLOR,
  );
  return box(
    'avc1',
    uint16s(0, 0, 0, 1),
    zeros(16),
    uint16s(size.width, size.height),
    // 72 dpi, a frame a sample, no compressor name, 24-bit colour.
    uint32s(72 * FIXED_ONE, 72 * FIXED_ONE, 0),
    uint16s(1),
    zeros(32),
    uint16s(24, 0xffff),
    box('avcC', decoderConfig),
    box('colr', ascii('nclx'), uint16s(...colorCodes), [fullRange ? 0x80 : 0]),
  );
}
