/* The color tokens have the same values as the app's global.css. */
:root {
    color-scheme: light dark;
    --background: #f8f6f1;
    --surface: #ffffff;
    --surface-muted: #efece4;
    --border: #e3dfd5;
    --field-border: #8b9197;
    --foreground: #1e2a33;
    --muted: #56636e;
    --accent: #19669b;
    --accent-soft: #e2f0fa;
    --accent-foreground: #ffffff;
    --success: #2a7352;
    --success-soft: #e1f1e6;
    --warning: #7f5200;
    --warning-soft: #fcefcf;
    --danger: #ae3b2f;
    --danger-soft: #fbe6e2;
    --story: #5f4b9e;
    --shadow: 0 2px 8px rgb(30 42 51 / 6%);
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #14191e;
        --surface: #1f262d;
        --surface-muted: #29323a;
        --border: #333d47;
        --field-border: #6b7783;
        --foreground: #eef1f3;
        --muted: #a9b4be;
        --accent: #7dbdeb;
        --accent-soft: #1c3345;
        --accent-foreground: #0c1c28;
        --success: #82cca4;
        --success-soft: #1b3529;
        --warning: #f0c674;
        --warning-soft: #3a2f15;
        --danger: #f29c91;
        --danger-soft: #42221e;
        --story: #bfb0f0;
        --shadow: none;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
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
    flex-direction: column;
    min-height: 100dvh;
    background: var(--background);
    color: var(--foreground);
    font-family: 'Lexend Variable', system-ui, sans-serif;
    line-height: 1.5;
    overflow-wrap: anywhere;
}

h1,
h2,
.wordmark {
    font-family: Fraunces, Georgia, serif;
    font-weight: 600;
    line-height: 1.2;
}

h1 {
    font-size: clamp(1.875rem, 4vw, 2.5rem);
}

h2 {
    font-size: 1.25rem;
}

a {
    color: var(--accent);
    text-underline-offset: 3px;
}

button,
input,
textarea {
    font: inherit;
}

svg {
    flex: none;
}

audio {
    width: 100%;
}

.container {
    width: 100%;
    max-width: 70rem;
    margin-inline: auto;
    padding-inline: 20px;
}

.stack {
    display: flex;
    flex-direction: column;
    gap: 16px;
}

.stack.tight {
    gap: 8px;
}

.cluster {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 12px;
}

.muted {
    color: var(--muted);
}

.caption {
    color: var(--muted);
    font-size: 0.875rem;
}

.centered {
    text-align: center;
}

.unstyled-list {
    padding: 0;
    list-style: none;
}

.site-header {
    justify-content: space-between;
    padding-block: 12px;
}

.site-header nav {
    gap: 0;
}

.wordmark {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 48px;
    color: inherit;
    font-size: 1.375rem;
    text-decoration: none;
}

.site-main {
    flex: 1;
    padding-block: clamp(8px, 2vw, 24px) 56px;
}

.site-footer {
    border-top: 1px solid var(--border);
}

.site-footer .container {
    justify-content: space-between;
    padding-block: 20px;
}

.site-footer nav {
    gap: 0 24px;
}

.site-footer a {
    padding-block: 14px;
    color: inherit;
}

.prose {
    max-width: 44rem;
    margin-inline: auto;
}

.prose h2 {
    margin-top: 16px;
}

.prose li + li {
    margin-top: 8px;
}

.prose ul {
    padding-left: 20px;
}
