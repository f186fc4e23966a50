import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CreationCard } from '@/components/creations/CreationCard';
import { Avatar } from '@/components/media/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Creation } from '@/domain/records';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { useActiveShares } from '@/hooks/sharing/useActiveShares';

interface LibraryCardProps {
    creation: Creation;
    isProfileShown: boolean;
    onOpenActions: (creation: Creation) => void;
}

export const LibraryCard = memo(function LibraryCard({
    creation,
    isProfileShown,
    onOpenActions,
}: LibraryCardProps): ReactElement {
    const { t } = useTranslation();
    const isShared = useActiveShares(creation.id).length > 0;
    const profile = useProfile(isProfileShown ? creation.profileId : null);
    const openActions = (): void => onOpenActions(creation);

    return (
        <View className="mx-1.5 mb-4">
            <CreationCard
                creation={creation}
                extraBadge={
                    isShared && <Badge icon={Link} label={t('library.shared')} className="bg-surface" />
                }
                onLongPress={openActions}
            />
            {profile && (
                <View className="flex-row items-center gap-1.5 pt-1">
                    <Avatar mediaKey={profile.photoKey} className="size-5" />
                    <Text variant="caption" numberOfLines={1} className="shrink">
                        {profile.name}
                    </Text>
                </View>
            )}
            <View pointerEvents="box-none" className="absolute aspect-square w-full items-end justify-end">
                <Touchable
                    aria-label={t('library.actions.openSheet', { title: creation.title })}
                    onPress={openActions}
                    className="p-2"
                >
                    <View className="size-9 items-center justify-center rounded-full bg-surface">
                        <Icon icon={Ellipsis} />
                    </View>
                </Touchable>
            </View>
        </View>
    );
});
