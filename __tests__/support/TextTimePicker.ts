import { createElement, type ReactElement } from 'react';

import type { TimePickerProps } from '@/domain/adapters';

/** Takes `HH:mm` as text. It names the host component, because logic tests cannot load React Native. */
export function TextTimePicker({ time, onChange }: TimePickerProps): ReactElement {
    return createElement('TextInput', { 'aria-label': 'Time of day', value: time, onChangeText: onChange });
}
