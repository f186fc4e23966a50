import { useCSSVariable } from 'uniwind';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'story' | 'muted';

/** A color token of `global.css`. */
export type ThemeColor =
    | Tone
    | `${Exclude<Tone, 'muted'>}-soft`
    | 'accent-foreground'
    | 'background'
    | 'backdrop'
    | 'border'
    | 'field-border'
    | 'foreground'
    | 'surface'
    | 'surface-muted';

/** Tailwind finds class names by scanning the source, so they cannot be built from the tone. */
export const TONE_CLASS_NAMES: Record<Tone, { background: string; text: string }> = {
    accent: { background: 'bg-accent-soft', text: 'text-accent' },
    success: { background: 'bg-success-soft', text: 'text-success' },
    warning: { background: 'bg-warning-soft', text: 'text-warning' },
    danger: { background: 'bg-danger-soft', text: 'text-danger' },
    story: { background: 'bg-story-soft', text: 'text-story' },
    muted: { background: 'bg-surface-muted', text: 'text-muted' },
};

/** Resolves a token for a prop that takes a color value and no class name. */
export function useThemeColor(color: ThemeColor): string {
    return String(useCSSVariable(`--color-${color}`));
}
