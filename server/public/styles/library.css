.search-form {
    display: flex;
    gap: 8px;
    max-width: 36rem;
}

.search-form .input {
    text-overflow: ellipsis;
}

.search-form .button {
    flex: none;
    width: 56px;
    padding: 0;
}

.creation-grid {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(44%, 13.5rem), 1fr));
    gap: 24px 16px;
    margin-top: 8px;
}

.creation-card {
    position: relative;
    display: block;
    border-radius: 20px;
    color: inherit;
    text-decoration: none;
}

.creation-card strong {
    display: block;
    margin-top: 8px;
    font-weight: 500;
}

.creation-card:hover strong {
    text-decoration: underline;
}

.creation-card .badge {
    position: absolute;
    top: 8px;
    left: 8px;
}

.story-icon {
    color: var(--story);
}

.routine-icon {
    color: var(--success);
}

.back-link {
    align-self: start;
    min-height: 48px;
    margin-block: -8px;
    font-weight: 500;
    text-decoration: none;
}

.creation-header {
    justify-content: space-between;
    gap: 16px;
}

.creation-header > :first-child {
    flex: 999 1 20rem;
}

.actions,
.actions > * {
    flex-grow: 1;
}

.actions form {
    display: grid;
}

.page-grid {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
    gap: 16px;
}

.page-grid .card,
.page-row {
    padding: 12px;
}

.page-grid .card > p {
    padding-inline: 8px;
}

.page-text {
    flex: 1;
    font-size: 1.125rem;
    white-space: pre-line;
}

.editor {
    max-width: 46rem;
    margin-inline: auto;
}

.page-row {
    display: grid;
    grid-template-columns: clamp(80px, 22vw, 144px) minmax(0, 1fr);
    align-items: start;
    gap: 12px;
}

/* Puts the error above the text, where the sticky actions cannot cover it. */
.page-row textarea {
    order: 1;
}

.editor .actions {
    position: sticky;
    bottom: 0;
    padding-block: 12px;
    background: var(--background);
}

/* Keeps a focused field clear of the sticky actions. */
.editor .input {
    scroll-margin-bottom: 112px;
}
