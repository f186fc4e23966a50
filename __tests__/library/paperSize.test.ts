import { getRegionPaperSize } from '@/domain/paperSize';

it.each([
    ['letter', 'US'],
    ['letter', 'CA'],
    ['letter', 'MX'],
    ['a4', 'GB'],
    ['a4', 'BR'],
    ['a4', null],
])('defaults to %s paper for the region code %s', (expectedSize, regionCode) => {
    expect(getRegionPaperSize(regionCode)).toBe(expectedSize);
});
