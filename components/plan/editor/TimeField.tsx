import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { formatTime } from '@/components/format/formatTime';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useAdapters } from '@/hooks/useServices';

import type { ActivityControl } from './activityFormSchema';

interface TimeFieldProps {
    control: ActivityControl;
    /** Where the picker starts when the activity has no time. */
    suggestedTime: string;
}

export function TimeField({ control, suggestedTime }: TimeFieldProps): ReactElement {
    const { t } = useTranslation();
    const { TimePicker } = useAdapters();
    const { value: time, onChange } = useController({ control, name: 'time' }).field;
    const [picker, setPicker] = useState<{ previousTime: string | null } | null>(null);

    function openPicker(): void {
        Keyboard.dismiss();
        // An inline picker reports only changes, and the time that it starts on must count as picked.
        onChange(time ?? suggestedTime);
        setPicker({ previousTime: time });
    }

    function closePicker(finalTime: string | null): void {
        onChange(finalTime);
        setPicker(null);
    }

    return (
        <>
            <View className="flex-row items-center">
                <ListRow
                    hasChevron={time === null}
                    icon={Clock}
                    tone="accent"
                    title={t('plan.editor.time')}
                    value={time ? formatTime(time) : t('plan.editor.noTime')}
                    onPress={picker ? () => closePicker(time) : openPicker}
                    className="flex-1"
                />
                {time !== null && (
                    <IconButton
                        icon={X}
                        color="muted"
                        iconSize={20}
                        accessibilityLabel={t('plan.editor.removeTime')}
                        onPress={() => closePicker(null)}
                        className="-mr-3.5"
                    />
                )}
            </View>
            {picker && (
                <View className="items-center pb-3">
                    <TimePicker
                        time={time ?? suggestedTime}
                        onChange={onChange}
                        onConfirm={closePicker}
                        onCancel={() => closePicker(picker.previousTime)}
                    />
                </View>
            )}
        </>
    );
}
