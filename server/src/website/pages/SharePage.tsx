import { Smartphone } from 'lucide-react';
import type { ReactElement } from 'react';

import type { SharedContent } from '../../modules/shares/shares.schemas.js';
import { Layout } from '../components/Layout.js';
import { PdfLinks } from '../components/PdfLinks.js';
import { Reader } from '../components/Reader.js';

export function SharePage({ token, content }: { token: string; content: SharedContent }): ReactElement {
    return (
        <Layout title={content.title} stylesheet="reader" hasNavigation={false}>
            <Reader content={content} mediaPath={`/shared/${token}/media`} />
            <div className="reader-links cluster">
                <PdfLinks pdfPath={`/shared/${token}/pdf`} />
                <a className="chip" href={`dayleaf://s/${token}`}>
                    <Smartphone size={18} />
                    Open in the app
                </a>
            </div>
        </Layout>
    );
}
