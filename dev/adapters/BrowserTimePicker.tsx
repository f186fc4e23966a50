import type { ReactElement } from 'react';
import { useUniwind } from 'uniwind';

import type { TimePickerProps } from '@/domain/adapters';

const INPUT_STYLE = {
    padding: '10px 20px',
    border: '1px solid var(--field-border)',
    borderRadius: 16,
    background: 'var(--surface)',
    color: 'var(--foreground)',
    outlineColor: 'var(--accent)',
    font: '24px Lexend_500Medium',
};

export function BrowserTimePicker({ time, onChange }: TimePickerProps): ReactElement {
    const { theme } = useUniwind();
    return (
        <input
            autoFocus
            type="time"
            aria-label="Time of day"
            defaultValue={time}
            // The value is empty while the hours or the minutes are cleared.
            onChange={({ target }) => target.value && onChange(target.value)}
            style={{ ...INPUT_STYLE, colorScheme: theme }}
        />
    );
}
