import type { Size } from '../../../types/geometry';

/** In millimetres. */
const A4: Size = { width: 210, height: 297 };
const LETTER: Size = { width: 215.9, height: 279.4 };
const LETTER_REGIONS = 'US CA MX BZ CL CO CR DO GT NI PA PH PR SV VE'.split(' ');

export const CARD_COLUMNS = 2;
export const CARD_ROWS = 4;
export const CARDS_PER_PAGE = CARD_COLUMNS * CARD_ROWS;
/** The whole document is one string in memory, and then one page in a web view. */
export const MAX_PDF_PAGES = 200;
/** The long side of a card's picture in pixels, which prints at about 300 dpi. */
export const PRINT_SIDE = 864;

/** The paper size, in millimetres, for a BCP 47 locale. */
export function sheetFor(locale: string): Size {
  // A region chosen apart from the language comes as an extension: en-US-u-rg-gbzzzz.
  const region = /-rg-([a-z]{2})/.exec(locale) ?? /-([A-Z]{2})(?:-|$)/.exec(locale);
  return LETTER_REGIONS.includes(region?.[1].toUpperCase() ?? '') ? LETTER : A4;
}
