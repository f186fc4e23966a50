import type { Response } from 'express';

import type { PdfFile } from '../modules/print/print.service.js';

export function sendPdfFile(response: Response, { fileName, bytes }: PdfFile): void {
    response.attachment(fileName).send(bytes);
}
