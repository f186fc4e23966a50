import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

/** From the outer edge to the microphone. */
const WAVE_BAR_HEIGHTS = [12, 30, 20, 52, 36];

function SoundWave({ className }: { className: string }): ReactElement {
    return (
        <View className={cn('items-center gap-1.5', className)}>
            {WAVE_BAR_HEIGHTS.map((height, index) => (
                <View
                    key={height}
                    className="w-1.5 rounded-full bg-story"
                    style={{ height, opacity: (index + 1) / WAVE_BAR_HEIGHTS.length }}
                />
            ))}
        </View>
    );
}

interface VoiceCardProps extends PropsWithChildren {
    badge: { tone: Tone; icon: LucideIcon; label: string };
    title: string;
    message: string;
}

export function VoiceCard({ badge, title, message, children }: VoiceCardProps): ReactElement {
    useAnnouncement(title);
    const picture = (
        <View className="items-center gap-5 short:gap-2">
            <View aria-hidden className="flex-row items-center gap-3">
                <SoundWave className="flex-row" />
                <View className="size-28 items-center justify-center rounded-full bg-story-soft">
                    <Icon icon={Mic} color="story" size={48} />
                </View>
                <SoundWave className="flex-row-reverse" />
            </View>
            <Badge {...badge} className="self-center" />
        </View>
    );
    return (
        <Card aria-live="polite" className="gap-4 pt-8 pb-6 short:pt-4">
            <EmptyState picture={picture} title={title} message={message} className="gap-3" />
            {children}
        </Card>
    );
}
