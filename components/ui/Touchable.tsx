import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A button with no look of its own that dims while it is pressed. */
export function Touchable({ className, ...pressableProps }: PressableProps): ReactElement {
    return <Pressable role="button" className={cn('active:opacity-70', className)} {...pressableProps} />;
}
