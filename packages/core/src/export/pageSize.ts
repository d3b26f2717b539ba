import type { Size } from '../layout';

// All sizes are in points.
export const A4_SIZE: Size = { width: 595, height: 842 };
const LETTER_SIZE: Size = { width: 612, height: 792 };
export const PAGE_MARGIN = 45;

const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** `regionCode` is an ISO 3166-1 alpha-2 code, or null if the region is unknown. */
export function getPageSize(regionCode: string | null): Size {
  return regionCode && LETTER_REGION_CODES.has(regionCode) ? LETTER_SIZE : A4_SIZE;
}

export function getContentSize({ width, height }: Size): Size {
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
}
