import type { ProFeature } from '../../../types/pro';

export const pro = {
  title: 'Flipbook Pro',
  pitch: 'Pay once and keep it. No subscription.',
  benefits: {
    moreProjects: 'Unlimited animations',
    fullSize: 'Full-resolution exports',
    noWatermark: 'No watermark',
    pdf: 'Printable PDF flipbooks',
    tracePhoto: 'Photo tracing',
    transparentBg: 'Transparent backgrounds',
    stickerExport: 'Stickers as animated PNG or PNG frames',
  } satisfies Record<ProFeature, string>,
  projectLimit: 'The free app keeps one animation. Get Pro for more, or delete it to start again.',
  buy: 'Buy',
  buyFor: (price: string): string => `Buy for ${price}`,
  restore: 'Restore purchase',
  restored: 'Your purchase is restored',
  pending: 'Purchase pending approval',
  offline: 'Connect to the internet to purchase',
  notOwned: 'This store account has not bought Pro',
  notForSale: 'The store is not offering Pro right now',
  noAnswer: 'The store did not answer',
  unavailable: 'Purchases are unavailable in this copy of the app',
  phoneOnly: 'Pro is sold in the phone app',
};
