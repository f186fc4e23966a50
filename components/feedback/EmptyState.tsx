import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface EmptyStateProps {
    /** A `SceneFan` where there is nothing yet, or a large `IconTile` for an error. */
    picture: ReactNode;
    title: string;
    message: string;
    action?: ButtonProps;
    className?: string;
}

export function EmptyState({ picture, title, message, action, className }: EmptyStateProps): ReactElement {
    return (
        <View
            className={cn(
                'w-full max-w-md items-center justify-center gap-4 self-center short:max-w-xl short:flex-row short:gap-6',
                className,
            )}
        >
            {picture}
            <View className="gap-2 self-stretch short:flex-1 short:self-center">
                <Text variant="title" className="text-center text-2xl narrow:text-xl short:text-left">
                    {title}
                </Text>
                <Text className="text-center text-muted narrow:text-sm short:text-left">{message}</Text>
                {action && <Button className="mt-3" {...action} />}
            </View>
        </View>
    );
}
