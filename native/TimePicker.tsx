import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '@/domain/adapters';
import { parseClockTime, toClockTime } from '@/domain/plan/clockTime';

function InlineTimePicker({ time, onChange }: TimePickerProps): ReactElement {
    return (
        <DateTimePicker
            testID="time-picker"
            mode="time"
            display="spinner"
            value={parseClockTime(time)}
            onChange={(_event, date) => date && onChange(toClockTime(date))}
        />
    );
}

/** Uses the imperative API, because the library's component reopens its dialog when `onChange` changes. */
function DialogTimePicker({ time, onConfirm, onCancel }: TimePickerProps): null {
    const openDialog = useEffectEvent(() => {
        DateTimePickerAndroid.open({
            mode: 'time',
            value: parseClockTime(time),
            onChange: ({ type }, date) =>
                type === 'set' && date ? onConfirm(toClockTime(date)) : onCancel(),
        });
    });

    useEffect(() => {
        openDialog();
    }, []);

    return null;
}

export const TimePicker = Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker;
