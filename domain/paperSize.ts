import type { ApiSchemas } from '@/domain/records';

export type PaperSize = ApiSchemas['PaperSize'];

/** The regions whose standard paper is US Letter, as ISO 3166 codes. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionPaperSize(regionCode: string | null): PaperSize {
    return regionCode && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
