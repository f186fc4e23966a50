import { Check, ChevronLeft, Pencil } from 'lucide-react';
import type { ReactElement } from 'react';

import type { Creation, Page } from '../../modules/creations/creations.schemas.js';
import { ActionResultNotice, StatusNotice, type ActionResult } from '../components/CreationNotices.js';
import { CreationSummary, PAGE_LABELS } from '../components/CreationSummary.js';
import { Form } from '../components/Form.js';
import { Layout } from '../components/Layout.js';
import { getLibraryMediaUrl, LibraryPicture } from '../components/LibraryPicture.js';
import { PdfLinks } from '../components/PdfLinks.js';
import { StatusBadge } from '../components/StatusBadge.js';

function PagePicture({ page }: { page: Page }): ReactElement {
    return page.videoKey && page.imageKey ? (
        <video
            className="picture"
            src={getLibraryMediaUrl(page.videoKey)}
            poster={getLibraryMediaUrl(page.imageKey)}
            preload="metadata"
            controls
            playsInline
        />
    ) : (
        <LibraryPicture
            imageKey={page.imageKey}
            description={page.imageSource === 'photo' ? 'Your own photo' : page.sceneDescription}
        />
    );
}

function PageCard({ page, label, isDraft }: { page: Page; label: string; isDraft: boolean }): ReactElement {
    return (
        <li className="card stack tight">
            {!isDraft && <PagePicture page={page} />}
            <p className="caption">{label}</p>
            <p className="page-text" dir="auto">
                {page.text}
            </p>
            {page.imageState === 'failed' && (
                <p className="field-error">This picture couldn’t be drawn. Try again in the app.</p>
            )}
            {page.audioKey && (
                <audio
                    src={getLibraryMediaUrl(page.audioKey)}
                    aria-label={`${label} narration`}
                    preload="none"
                    controls
                />
            )}
        </li>
    );
}

function CreationActions({ creation }: { creation: Creation }): ReactElement {
    return (
        <div className="actions cluster">
            {creation.status !== 'drafting' && (
                <a className="button secondary" href={`/library/${creation.id}/edit`}>
                    <Pencil size={20} />
                    Edit
                </a>
            )}
            {creation.status === 'ready_for_review' && (
                <Form action={`/library/${creation.id}/approve`}>
                    <input type="hidden" name="editId" value={creation.editId} />
                    <input
                        type="hidden"
                        name="imageKeys"
                        value={creation.pages.map((page) => page.imageKey).join(',')}
                    />
                    <input
                        type="hidden"
                        name="videoKeys"
                        value={creation.pages.map((page) => page.videoKey).join(',')}
                    />
                    <button className="button">
                        <Check size={20} />
                        Approve
                    </button>
                </Form>
            )}
        </div>
    );
}

export function CreationPage({
    creation,
    actionResult,
}: {
    creation: Creation;
    actionResult: ActionResult;
}): ReactElement {
    return (
        <Layout title={creation.title} stylesheet="library">
            <div className="stack">
                <a className="back-link icon-label" href="/library">
                    <ChevronLeft size={20} />
                    All stories and routines
                </a>
                <div className="creation-header cluster">
                    <div className="stack tight">
                        <h1 dir="auto">{creation.title}</h1>
                        <div className="cluster">
                            <CreationSummary type={creation.type} pageCount={creation.pages.length} />
                            <StatusBadge creation={creation} />
                        </div>
                    </div>
                    {creation.approvedContent && (
                        <div className="cluster">
                            <PdfLinks pdfPath={`/library/${creation.id}/pdf`} />
                        </div>
                    )}
                    <CreationActions creation={creation} />
                </div>
                <ActionResultNotice creation={creation} {...actionResult} />
                <StatusNotice creation={creation} />
                <ol className="page-grid unstyled-list">
                    {creation.pages.map((page, index) => (
                        <PageCard
                            key={page.id}
                            isDraft={creation.status === 'drafting'}
                            page={page}
                            label={`${PAGE_LABELS[creation.type]} ${index + 1}`}
                        />
                    ))}
                </ol>
            </div>
        </Layout>
    );
}
