import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';

import { getRegionPaperSize, type PaperSize } from '@/domain/paperSize';
import { useAdapters, useFileTransfer } from '@/hooks/useServices';

export interface PdfRequest {
    /** The API path that renders the PDF, without a query. */
    pdfPath: string;
    title: string;
    paperSize: PaperSize;
}

export function useRegionPaperSize(): PaperSize {
    const [{ regionCode }] = useLocales();
    return getRegionPaperSize(regionCode);
}

/** Downloads a PDF and hands it to the system share sheet, which can print or save it. */
export function useSharePdf(): UseMutationResult<void, Error, PdfRequest> {
    const { downloadTemporaryFile } = useFileTransfer();
    const { sharing } = useAdapters();
    return useMutation({
        mutationFn: async ({ pdfPath, title, paperSize }) => {
            const uri = await downloadTemporaryFile(`${pdfPath}?paperSize=${paperSize}`);
            await sharing.sharePdf({ uri, title });
        },
    });
}
