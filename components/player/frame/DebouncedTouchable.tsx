import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { usePlayback } from '@/hooks/player/usePlayback';

interface DebouncedTouchableProps extends PressableProps {
    onPress: () => void;
}

/** Ignores repeated taps, also those that began on the previous screen. */
export function DebouncedTouchable({ onPress, ...pressableProps }: DebouncedTouchableProps): ReactElement {
    const { registerTap } = usePlayback();
    return (
        <Touchable
            {...pressableProps}
            onPress={() => {
                if (registerTap()) onPress();
            }}
        />
    );
}
