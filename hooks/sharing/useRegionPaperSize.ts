import { useLocales } from 'expo-localization';

import { getRegionPaperSize, type PaperSize } from '@/domain/paperSize';

export function useRegionPaperSize(): PaperSize {
    const [{ regionCode }] = useLocales();
    return getRegionPaperSize(regionCode);
}
