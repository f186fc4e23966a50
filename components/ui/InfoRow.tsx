import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme';

interface InfoRowProps {
    icon: LucideIcon;
    tone: Tone;
    title: string;
    message: string;
}

export function InfoRow({ icon, tone, title, message }: InfoRowProps): ReactElement {
    return (
        <View accessible className="flex-row gap-3 py-3.5">
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1 gap-0.5">
                <Text variant="label">{title}</Text>
                <Text variant="secondary">{message}</Text>
            </View>
        </View>
    );
}
