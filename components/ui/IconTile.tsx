import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { TONE_CLASS_NAMES, type Tone } from './theme';

const SIZES = {
    medium: { className: 'size-10 rounded-xl', iconSize: 20 },
    large: { className: 'size-16 rounded-3xl', iconSize: 30 },
};

interface IconTileProps {
    icon: LucideIcon;
    tone?: Tone;
    size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'accent', size = 'medium' }: IconTileProps): ReactElement {
    const { className, iconSize } = SIZES[size];
    return (
        <View className={cn('items-center justify-center', className, TONE_CLASS_NAMES[tone].background)}>
            <Icon icon={icon} color={tone} size={iconSize} />
        </View>
    );
}
