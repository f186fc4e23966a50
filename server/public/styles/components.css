.card {
    padding: clamp(20px, 4vw, 32px);
    border-radius: 24px;
    background: var(--surface);
    box-shadow: var(--shadow);
}

.form-card {
    max-width: 30rem;
    margin-inline: auto;
}

.form-card h1 {
    font-size: 1.875rem;
}

.button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 56px;
    padding: 8px 28px;
    border: 1px solid transparent;
    border-radius: 28px;
    background: var(--accent);
    color: var(--accent-foreground);
    font-size: 1.0625rem;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
}

.button:hover,
.chip:hover {
    filter: brightness(0.96);
}

.button:active,
.chip:active {
    filter: brightness(0.88);
}

.button.secondary {
    background: var(--accent-soft);
    color: var(--accent);
}

.button.destructive {
    background: var(--danger);
}

.button.compact {
    min-height: 48px;
    padding-inline: 16px;
    font-size: 0.9375rem;
    font-weight: 500;
}

.button.ghost {
    padding-inline: clamp(4px, 12vw - 34px, 16px);
    background: none;
    color: var(--foreground);
}

.button.ghost:hover {
    background: var(--surface-muted);
}

.chip {
    display: inline-flex;
    align-items: center;
    gap: 8px;
    min-height: 48px;
    padding: 4px 18px;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--surface);
    color: inherit;
    font-size: 0.9375rem;
    font-weight: 500;
    text-decoration: none;
}

.chip[aria-current='true'] {
    border-color: var(--foreground);
    background: var(--foreground);
    color: var(--background);
}

.chip img {
    margin-left: -12px;
    border-radius: 50%;
    object-fit: cover;
}

.icon-label {
    display: flex;
    align-items: center;
    gap: 6px;
}

.badge {
    padding: 4px 12px;
    border-radius: 16px;
    font-size: 0.8125rem;
    font-weight: 500;
}

.notice {
    display: flex;
    gap: 12px;
    padding: 14px 16px;
    border-radius: 16px;
}

.notice a {
    color: inherit;
    font-weight: 600;
}

[data-tone='info'] {
    background: var(--accent-soft);
    color: var(--accent);
}

[data-tone='success'] {
    background: var(--success-soft);
    color: var(--success);
}

[data-tone='warning'] {
    background: var(--warning-soft);
    color: var(--warning);
}

[data-tone='danger'] {
    background: var(--danger-soft);
    color: var(--danger);
}

.field label {
    color: var(--muted);
    font-size: 0.875rem;
    font-weight: 500;
}

.input {
    width: 100%;
    min-height: 56px;
    padding: 14px 16px;
    border: 1px solid var(--field-border);
    border-radius: 16px;
    background: var(--surface);
    color: inherit;
}

.input::placeholder {
    color: var(--muted);
}

.input[aria-invalid='true'] {
    border-color: var(--danger);
    box-shadow: 0 0 0 1px var(--danger);
}

textarea.input {
    min-height: 7rem;
    max-height: 14rem;
    field-sizing: content;
    resize: vertical;
}

.field-error {
    color: var(--danger);
    font-size: 0.875rem;
}

.picture {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 20px;
    background: var(--surface-muted);
    object-fit: cover;
}

video.picture {
    object-fit: contain;
}

.picture.missing {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 6px;
    padding: 8px;
    text-align: center;
}

.message {
    align-items: center;
    max-width: 30rem;
    margin: clamp(24px, 8vh, 80px) auto;
    text-align: center;
    text-wrap: balance;
}

.message h1,
.message h2 {
    font-size: 1.875rem;
}

.message-icon {
    display: grid;
    place-items: center;
    width: 128px;
    height: 128px;
    border-radius: 50%;
}
