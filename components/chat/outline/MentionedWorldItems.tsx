import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Text } from '@/components/ui/Text';
import type { Creation } from '@/domain/records';
import { useWorldItems } from '@/hooks/profiles/useProfiles';

export function MentionedWorldItems({ draft }: { draft: Creation }): ReactElement | null {
    const worldItems = useWorldItems(draft.profileId).filter(({ id }) =>
        draft.pages.some((page) => page.mentionedWorldItemIds.includes(id)),
    );
    if (worldItems.length === 0) return null;
    return (
        <View className="flex-row flex-wrap gap-1.5">
            {worldItems.map(({ id, label, photoKeys }) => (
                <View
                    key={id}
                    className="max-w-full flex-row items-center gap-1.5 rounded-full bg-surface-muted p-1 pr-3"
                >
                    <MediaImage mediaKey={photoKeys[0]} className="size-6 rounded-full" />
                    <Text variant="caption" numberOfLines={1} className="shrink font-medium">
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}
