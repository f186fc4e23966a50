import { cn } from 'heroui-native/utils';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useThemeColor } from '@/components/ui/theme';

interface MessageFieldProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'placeholder'> {
    isInvalid: boolean;
    isDictationBusy: boolean;
    onDictate: () => void;
}

export function MessageField({
    isInvalid,
    isDictationBusy,
    onDictate,
    ...inputProps
}: MessageFieldProps): ReactElement {
    const { t } = useTranslation();
    const placeholderColor = useThemeColor('muted');
    return (
        <View
            className={cn(
                'flex-1 flex-row items-end rounded-[26px] border bg-surface p-px',
                isInvalid ? 'border-danger' : 'border-field-border',
            )}
        >
            <TextInput
                multiline
                aria-label={t('chat.composer.label')}
                placeholderTextColor={placeholderColor}
                className="max-h-32 min-h-12 flex-1 py-3 pl-4 font-normal text-base text-foreground outline-0"
                {...inputProps}
            />
            {isDictationBusy ? (
                <View className="size-12 items-center justify-center">
                    <Spinner />
                </View>
            ) : (
                <IconButton
                    icon={Mic}
                    color="muted"
                    iconSize={22}
                    accessibilityLabel={t('chat.dictation.start')}
                    onPress={onDictate}
                />
            )}
        </View>
    );
}
