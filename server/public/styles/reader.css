/* Without JavaScript the pages form a list. reader.js adds .is-paged and shows one page at a time. */

.reader h1 {
    font-size: clamp(1.375rem, 3vw, 2rem);
}

.reader-progress {
    display: flex;
    gap: 6px;
}

.reader-progress span {
    flex: 1;
    height: 10px;
    border-radius: 5px;
    background: var(--border);
}

.reader-progress .is-reached {
    background: var(--accent);
}

.reader-pages {
    gap: 48px;
}

.reader-page {
    display: grid;
    align-content: start;
    align-items: center;
    gap: 16px 48px;
}

.reader-page .picture {
    /* Leaves room for the title, the text and the controls. */
    width: clamp(10rem, 100svh - 400px, 100%);
    margin-inline: auto;
    border-radius: 32px;
}

.reader-text {
    font-size: clamp(1.5rem, 3vw, 2.25rem);
    font-weight: 500;
    line-height: 1.35;
    white-space: pre-line;
}

.is-paged .reader-pages {
    flex: 1;
    touch-action: pan-y pinch-zoom;
}

.is-paged audio {
    display: none;
}

/* Fills the viewport below the header, so Back and Next stay in one position on every page. */
.is-paged {
    min-height: calc(100svh - 80px);
}

.reader-controls {
    position: sticky;
    bottom: 0;
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-block: 12px;
    background: var(--background);
}

.reader-controls .button {
    width: 72px;
    height: 72px;
    padding: 0;
    border-radius: 50%;
}

.reader-controls [data-back] {
    margin-right: 16px;
    background: var(--surface-muted);
    color: var(--foreground);
}

.reader-controls [data-next] {
    width: 88px;
    height: 88px;
}

.reader-controls [aria-disabled='true'] {
    opacity: 0.4;
    cursor: default;
}

[data-narration][aria-pressed='true'] .play-icon,
[data-narration][aria-pressed='false'] .stop-icon {
    display: none;
}

.reader-links {
    justify-content: center;
    margin-top: 12px;
}

@media (min-width: 40rem) {
    .reader-page {
        grid-template-columns: clamp(10rem, 100svh - 400px, 50%) 1fr;
    }

    .is-paged {
        min-height: min(100svh - 170px, 52rem);
    }
}

/* On a phone in landscape, sticky controls would cover the page. */
@media (max-height: 30rem) {
    .reader-controls {
        position: static;
    }
}

@media (prefers-reduced-motion: no-preference) {
    .is-paged [data-page] {
        animation: fade-in 200ms;
    }
}

@keyframes fade-in {
    from {
        opacity: 0;
    }
}
