/* The color tokens have the same values as the app's global.css. */
:root {
    color-scheme: light dark;
    --background: light-dark(#f8f6f1, #14191e);
    --surface: light-dark(#ffffff, #1f262d);
    --surface-muted: light-dark(#efece4, #29323a);
    --border: light-dark(#e3dfd5, #333d47);
    --foreground: light-dark(#1e2a33, #eef1f3);
    --muted: light-dark(#56636e, #a9b4be);
    --accent: light-dark(#19669b, #7dbdeb);
    --accent-soft: light-dark(#e2f0fa, #1c3345);
    --warning: light-dark(#7f5200, #f0c674);
    --warning-soft: light-dark(#fcefcf, #3a2f15);

    /* preview.js lowers the scale until the phone fits the window. */
    --phone-scale: 1;
}

* {
    margin: 0;
    padding: 0;
}

[hidden] {
    display: none !important;
}

:focus-visible {
    outline: 3px solid var(--accent);
    outline-offset: 2px;
}

body {
    display: flex;
    align-items: flex-start;
    justify-content: center;
    gap: 24px 48px;
    padding: 16px;
    background: var(--background);
    color: var(--foreground);
    font:
        14px/1.45 Lexend,
        system-ui,
        sans-serif;
}

h1,
h2 {
    font:
        20px/1.3 Fraunces,
        Georgia,
        serif;
}

h1 {
    font-size: 30px;
    line-height: 1.1;
}

.phone {
    position: sticky;
    top: 16px;
    flex: none;
    width: calc(390px * var(--phone-scale));
    height: calc(844px * var(--phone-scale));
    overflow: clip;
    border: 8px solid light-dark(#1e2a33, #333d47);
    border-radius: 32px;
    background: var(--surface-muted);
}

.phone iframe {
    width: 390px;
    height: 844px;
    border: 0;
    scale: var(--phone-scale);
    transform-origin: top left;
}

.panel,
#tools {
    display: grid;
    gap: 12px;
}

.panel {
    width: min(100%, 620px);
    padding-top: 4px;
}

header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 12px;
}

header div {
    flex: auto;
}

section {
    padding: 14px 20px;
    border-radius: 24px;
    background: var(--surface);
    box-shadow: 0 2px 8px rgb(30 42 51 / 6%);
}

.muted {
    color: var(--muted);
    font-size: 13px;
}

.notice {
    padding: 10px 20px;
    border-radius: 16px;
    background: var(--warning-soft);
    color: var(--warning);
}

.row {
    display: grid;
    grid-template-columns: 52px 1fr;
    align-items: baseline;
    margin-top: 8px;
}

.row > span {
    text-transform: capitalize;
}

.row > div {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
}

.button {
    padding: 7px 12px;
    border: 1px solid var(--border);
    border-radius: 999px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    font-size: 13px;
    text-decoration: none;
    cursor: pointer;
}

.button:hover,
a.button {
    border-color: var(--accent-soft);
    background: var(--accent-soft);
    color: var(--accent);
}

.button:active {
    opacity: 0.7;
}

.button[aria-pressed='true'] {
    border-color: var(--foreground);
    background: var(--foreground);
    color: var(--background);
}

.button.copied:focus::after {
    content: ' · copied';
}

.message {
    display: block;
    margin-top: 10px;
    padding: 10px 14px;
    border-radius: 16px;
    background: var(--background);
    white-space: pre-line;
    overflow-wrap: anywhere;
}

@media (width < 860px) {
    body {
        flex-wrap: wrap;
    }

    .phone {
        position: static;
    }
}
