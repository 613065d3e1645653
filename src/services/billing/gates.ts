// Every rule about what is free and what needs Pro.
import type { ProFeature } from '../../types/pro';

const FREE_PROJECT_LIMIT = 1;
export const FREE_MAX_SIDE = 720;

const FORMAT_FEATURES = {
  mp4: null,
  gif: null,
  apng: 'stickerExport',
  png_zip: 'stickerExport',
  pdf: 'pdf',
} as const satisfies Record<string, ProFeature | null>;

type Format = keyof typeof FORMAT_FEATURES;

interface ExportTerms {
  maxSide: number;
  watermark: boolean;
  transparent: boolean;
}

/** `projectCount` leaves out projects that won't open, and counts any that is being made. */
export function mayAddProject(isPro: boolean, projectCount: number): boolean {
  return isPro || projectCount < FREE_PROJECT_LIMIT;
}

/** Null for a format that is free. */
export function featureForFormat(format: Format): ProFeature | null {
  return FORMAT_FEATURES[format];
}

/** What an export really gets, whatever was asked for. Null when its format is locked. */
export function grantedExport(
  isPro: boolean,
  { format, maxSide, transparent }: { format: Format; maxSide: number; transparent: boolean },
): ExportTerms | null {
  if (isPro) return { maxSide, watermark: false, transparent };
  if (featureForFormat(format)) return null;
  return { maxSide: Math.min(maxSide, FREE_MAX_SIDE), watermark: true, transparent: false };
}
