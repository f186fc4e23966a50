import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Creation } from '@/domain/records';

import { STATUS_TONES, TYPE_APPEARANCES } from './creationAppearance';
import { openCreation } from './openCreation';

interface CreationCardProps {
    creation: Creation;
    /** Shown on the picture, below the status badge. */
    extraBadge?: ReactNode;
    onLongPress?: () => void;
    className?: string;
}

export function CreationCard({
    creation,
    extraBadge,
    onLongPress,
    className,
}: CreationCardProps): ReactElement {
    const { t } = useTranslation();
    const { type, status, pages } = creation;
    const isConflictCopy = creation.conflictSourceId !== null;
    const appearance = TYPE_APPEARANCES[type];
    const typeLabel = t(`creations.type.${type}`);
    const lengthLabel = t(`creations.length.${type}`, { count: pages.length });

    return (
        <Touchable
            onPress={() => openCreation(creation)}
            onLongPress={onLongPress}
            className={cn('gap-0.5', className)}
        >
            <MediaImage
                mediaKey={pages.find((page) => page.imageKey)?.imageKey}
                placeholder={{ ...appearance, iconSize: 36 }}
                className="mb-1.5 aspect-square w-full rounded-3xl"
            />
            <Text numberOfLines={2} className="font-medium text-[15px] leading-5">
                {creation.title}
            </Text>
            <View className="flex-row items-center gap-1.5">
                <Icon icon={appearance.icon} color={appearance.tone} size={14} />
                <Text variant="caption" className="shrink">
                    {pages.length > 0 ? `${typeLabel} · ${lengthLabel}` : typeLabel}
                </Text>
            </View>
            <View className="absolute top-2 right-0 left-2 gap-1">
                {status !== 'approved' && (
                    <Badge
                        numberOfLines={2}
                        className="narrow:px-2"
                        tone={isConflictCopy ? 'story' : STATUS_TONES[status]}
                        label={t(isConflictCopy ? 'creations.conflictCopy' : `creations.status.${status}`)}
                    />
                )}
                {extraBadge}
            </View>
        </Touchable>
    );
}
