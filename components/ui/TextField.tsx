import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
    label: string;
    description?: string;
    errorMessage?: string;
    /** A 48-wide control drawn inside the field, at its end. */
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    description,
    errorMessage,
    trailing,
    className,
    ...inputProps
}: TextFieldProps): ReactElement {
    const isInvalid = Boolean(errorMessage);
    return (
        <View className={cn('gap-1.5', className)}>
            <Text variant="fieldLabel">{label}</Text>
            <View className="justify-center">
                <Input
                    variant="primary"
                    aria-label={label}
                    isInvalid={isInvalid}
                    textAlignVertical={inputProps.multiline ? 'top' : 'center'}
                    className={cn(
                        isInvalid ? 'border-danger! outline-danger' : 'outline-accent focus:border-accent!',
                        inputProps.multiline && 'min-h-26!',
                        Boolean(trailing) && 'pr-13!',
                    )}
                    {...inputProps}
                />
                {trailing ? <View className="absolute right-1">{trailing}</View> : null}
            </View>
            <FieldError message={errorMessage} />
            {description && !isInvalid ? <Text variant="caption">{description}</Text> : null}
        </View>
    );
}
