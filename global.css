@import 'tailwindcss' source(none);
@import 'uniwind';
@import 'heroui-native/styles';

@source './app';
@source './components';
@source './providers';

/* Window size classes: the narrowest phones, a phone in landscape, and a tablet. */
@custom-variant narrow (@media (width < 360px));
@custom-variant short (@media (height < 500px) and (width >= 560px));
@custom-variant tablet (@media (height >= 600px) and (width >= 672px));

@theme {
    /* React Native selects a weight by font family, so each weight utility names one. */
    --font-normal: 'Lexend_400Regular';
    --font-medium: 'Lexend_500Medium';
    --font-semibold: 'Lexend_600SemiBold';
    --font-display: 'Fraunces_600SemiBold';

    --text-xs: 13px;
    --text-xs--line-height: 1.4;
    --text-lg: 17px;
    --text-lg--line-height: 1.4;

    --field-border-width: 1px;
    --field-radius: 16px;
}

@layer theme {
    :root {
        @variant light {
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
            --story-soft: #ece7f8;
            --backdrop: #14191e80;
            --surface-shadow: 0 2px 8px 0 rgba(30, 42, 51, 0.06);

            --overlay: var(--surface);
            --default: var(--surface-muted);
            --field-background: var(--surface);
        }

        @variant dark {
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
            --story-soft: #2d2745;
            --backdrop: #000000a6;
            --surface-shadow: 0 0 0 0 transparent inset;

            --overlay: var(--surface);
            --default: var(--surface-muted);
            --field-background: var(--surface);
        }
    }
}

@theme inline static {
    --color-surface-muted: var(--surface-muted);
    --color-accent-soft: var(--accent-soft);
    --color-success-soft: var(--success-soft);
    --color-warning-soft: var(--warning-soft);
    --color-danger-soft: var(--danger-soft);
    --color-story: var(--story);
    --color-story-soft: var(--story-soft);

    /* HeroUI parses these two in JavaScript, and cannot parse its own color-mix() defaults. */
    --color-default-hover: var(--border);
    --color-danger-soft-hover: var(--danger-soft);
}

/* HeroUI's component classes. Buttons have a minimum height, so that they grow with large text. */
.button__root--size-lg {
    height: auto;
    min-height: 56px;
    padding-block: 8px;
    gap: 8px;
}

.button__root--size-md {
    height: auto;
    min-height: 48px;
    padding-block: 8px;
}

.button__root--variant-secondary {
    background-color: var(--color-accent-soft);
}

.input__input {
    min-height: 52px;
    padding-block: 12px;
    padding-inline: 16px;
    font-size: 16px;
}
