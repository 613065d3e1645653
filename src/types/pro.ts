export interface Entitlement {
  isPro: boolean;
  productId: string;
  purchasedAt: string | null;
  lastVerifiedAt: string;
}

export const PRO_FEATURES = [
  'moreProjects',
  'fullSize',
  'noWatermark',
  'pdf',
  'tracePhoto',
  'transparentBg',
  'stickerExport',
] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];
