import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_TONES, TYPE_APPEARANCES } from '@/components/creations/creationAppearance';
import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Creation } from '@/domain/records';
import { useIsCreationSaved } from '@/hooks/media/useSavedOnPhone';

import { STATUS_ICONS } from '../statusIcons';

export function ActionsHeader({ creation }: { creation: Creation }): ReactElement {
    const { t } = useTranslation();
    const { title, type, status, pages } = creation;
    const isSaved = useIsCreationSaved(creation);

    function getStatusText(): string {
        switch (status) {
            case 'approved':
                return t(isSaved ? 'library.actions.saved' : 'library.actions.notSaved');
            case 'generating': {
                const drawnPages = pages.filter(({ imageState }) => imageState === 'done');
                return t('library.actions.drawingProgress', {
                    count: drawnPages.length,
                    total: pages.length,
                });
            }
            default:
                return t(`library.statusDescription.${status}`);
        }
    }

    return (
        <View className="flex-row items-center gap-3 pt-1.5">
            <MediaImage
                mediaKey={pages.find((page) => page.imageKey)?.imageKey}
                placeholder={TYPE_APPEARANCES[type]}
                className="size-18 rounded-2xl narrow:size-14"
            />
            <View className="flex-1">
                <Text variant="title" numberOfLines={3}>
                    {title}
                </Text>
                <View className="flex-row items-center gap-1.5">
                    {status === 'approved' && !isSaved ? (
                        <Icon icon={CloudDownload} color="muted" size={16} />
                    ) : (
                        <Icon icon={STATUS_ICONS[status]} color={STATUS_TONES[status]} size={16} />
                    )}
                    <Text variant="secondary" className="shrink">
                        {getStatusText()}
                    </Text>
                </View>
            </View>
        </View>
    );
}
