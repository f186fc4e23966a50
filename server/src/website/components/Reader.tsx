import { ArrowLeft, ArrowRight, Check, RotateCcw, Square, Volume2 } from 'lucide-react';
import type { ReactElement } from 'react';

import type { ApprovedPage } from '../../modules/creations/creations.schemas.js';
import { formatTimer } from '../../modules/print/formatTimer.js';
import type { SharedContent } from '../../modules/shares/shares.schemas.js';
import { PAGE_LABELS } from './CreationSummary.js';

interface ReaderPageProps {
    page: ApprovedPage;
    label: string;
    mediaPath: string;
}

function ReaderPage({ page, label, mediaPath }: ReaderPageProps): ReactElement {
    const imageUrl = `${mediaPath}/${page.imageKey}`;
    return (
        <section className="reader-page" aria-label={label} data-page>
            {page.videoKey ? (
                <video
                    className="picture"
                    src={`${mediaPath}/${page.videoKey}`}
                    poster={imageUrl}
                    preload="metadata"
                    controls
                    playsInline
                />
            ) : (
                <img className="picture" src={imageUrl} alt="" />
            )}
            <div className="stack tight">
                <p className="muted">
                    {label}
                    {page.timerSeconds !== null && ` · ${formatTimer(page.timerSeconds)}`}
                </p>
                <p className="reader-text" dir="auto">
                    {page.text}
                </p>
                {page.audioKey && (
                    <audio
                        src={`${mediaPath}/${page.audioKey}`}
                        aria-label="Narration"
                        preload="none"
                        controls
                    />
                )}
            </div>
        </section>
    );
}

function ReaderControls(): ReactElement {
    return (
        <div className="reader-controls" hidden>
            <button className="button" aria-label="Back" data-back>
                <ArrowLeft size={30} />
            </button>
            <button className="button secondary" aria-label="Read aloud" aria-pressed={false} data-narration>
                <Volume2 size={30} className="play-icon" />
                <Square size={26} className="stop-icon" />
            </button>
            <button className="button" aria-label="Next" data-next>
                <ArrowRight size={34} />
            </button>
        </div>
    );
}

/** Renders every page. `reader.js` shows the elements that are `hidden` here and adds paging. */
export function Reader({ content, mediaPath }: { content: SharedContent; mediaPath: string }): ReactElement {
    const { type, title, pages } = content;
    return (
        <article className="reader stack">
            <h1 dir="auto">{title}</h1>
            <div className="reader-progress" aria-hidden hidden>
                {pages.map((page) => (
                    <span key={page.id} />
                ))}
            </div>
            <div className="reader-pages stack" aria-live="polite">
                {pages.map((page, index) => (
                    <ReaderPage
                        key={page.id}
                        page={page}
                        label={`${PAGE_LABELS[type]} ${index + 1} of ${pages.length}`}
                        mediaPath={mediaPath}
                    />
                ))}
                <section className="message stack" data-page hidden>
                    <div className="message-icon" data-tone="success">
                        <Check size={56} />
                    </div>
                    <h2>{type === 'story' ? 'The end' : 'All done'}</h2>
                    <button className="button secondary" data-restart>
                        <RotateCcw size={20} />
                        Start again
                    </button>
                </section>
            </div>
            <ReaderControls />
            <script type="module" src="/assets/scripts/reader.js" />
        </article>
    );
}
