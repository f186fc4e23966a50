import type { ReactElement } from 'react';

import type { SharedContent } from '../../modules/shares/shares.schemas.js';
import { Layout } from '../components/Layout.js';
import { PdfLinks } from '../components/PdfLinks.js';
import { Reader } from '../components/Reader.js';

export function SharePage({ token, content }: { token: string; content: SharedContent }): ReactElement {
    const appLink = (
        <a className="button compact secondary" href={`dayleaf://s/${token}`}>
            Open in app
        </a>
    );
    return (
        <Layout title={content.title} stylesheet="reader" navigation={appLink}>
            <Reader content={content} mediaPath={`/shared/${token}/media`} />
            <div className="reader-links cluster">
                <PdfLinks pdfPath={`/shared/${token}/pdf`} />
            </div>
        </Layout>
    );
}
