import { cn } from 'heroui-native/utils';
import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { useThemeColor } from '@/components/ui/theme';
import type { TextFieldRef } from '@/domain/creations/unsavedText';
import { useAutosavedField } from '@/hooks/creations/useAutosavedField';

interface InlineTextFieldProps extends TextInputProps {
    field: TextFieldRef;
    savedText: string;
    label: string;
    ref?: Ref<TextInput>;
}

/** An autosaved field that looks like plain text until it is focused. */
export function InlineTextField({
    field,
    savedText,
    label,
    className,
    ...inputProps
}: InlineTextFieldProps): ReactElement {
    const { errorMessage, ...fieldProps } = useAutosavedField(field, savedText);
    const placeholderColor = useThemeColor('muted');
    return (
        <View className="gap-1">
            <TextInput
                multiline
                scrollEnabled={false}
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
                textAlignVertical="top"
                aria-label={label}
                placeholderTextColor={placeholderColor}
                className={cn(
                    '-mx-1.75 min-h-12 rounded-xl border px-1.5 py-0.75 text-foreground outline-0',
                    errorMessage ? 'border-danger' : 'border-transparent focus:border-accent',
                    className,
                )}
                {...fieldProps}
                {...inputProps}
            />
            <FieldError message={errorMessage} />
        </View>
    );
}
