import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';

export function PdfLinks({ pdfPath }: { pdfPath: string }): ReactElement {
    return (
        <>
            <a className="chip" href={`${pdfPath}?paperSize=a4`}>
                <Printer size={18} />
                A4 PDF
            </a>
            <a className="chip" href={`${pdfPath}?paperSize=letter`}>
                <Printer size={18} />
                Letter PDF
            </a>
        </>
    );
}
