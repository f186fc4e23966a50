import { cn } from 'heroui-native/utils';
import Brush from 'lucide-react-native/icons/brush';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_CLASS_NAMES } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { hasDrawableContent } from '@/domain/creations/pageEditing';
import type { Page } from '@/domain/records';
import { useImageRequests } from '@/hooks/creations/useImageRequests';
import { useConnection } from '@/hooks/sync/useSyncStatus';

import type { OpenPageSheet } from '../pageSheet';

const PLACEHOLDERS = {
    outline: { icon: ImageIcon, tone: 'muted' },
    drawing: { icon: Brush, tone: 'muted' },
    waiting: { icon: Clock, tone: 'muted' },
    failed: { icon: RotateCw, tone: 'danger' },
    missing: { icon: Sparkles, tone: 'accent' },
} as const;

const SIZE_CLASS_NAME = 'aspect-square w-1/3 max-w-36 short:max-w-28';

function getPlaceholderState(page: Page, isDraft: boolean, isOnline: boolean): keyof typeof PLACEHOLDERS {
    if (isDraft) return 'outline';
    if (page.isImageQueued) return isOnline ? 'drawing' : 'waiting';
    return page.imageState === 'failed' ? 'failed' : 'missing';
}

interface PagePictureProps {
    page: Page;
    pageLabel: string;
    isDraft: boolean;
    openSheet: OpenPageSheet;
}

export function PagePicture({ page, pageLabel, isDraft, openSheet }: PagePictureProps): ReactElement {
    const { t } = useTranslation();
    const { drawPages } = useImageRequests(page.creationId);
    const isOnline = useConnection() === 'online';

    if (page.imageState === 'done') {
        return (
            <Touchable
                aria-label={t('editor.page.picture', { page: pageLabel })}
                onPress={() => openSheet(page.id, 'picture')}
                className={SIZE_CLASS_NAME}
            >
                <MediaImage
                    // Preview and the Viewer need the full size next.
                    size="full"
                    mediaKey={page.imageKey}
                    placeholder={PLACEHOLDERS.outline}
                    className="flex-1 rounded-2xl"
                />
            </Touchable>
        );
    }

    const state = getPlaceholderState(page, isDraft, isOnline);
    const { icon, tone } = PLACEHOLDERS[state];
    const label = t(`editor.pictureState.${state}`);
    const canDraw = (state === 'failed' || state === 'missing') && hasDrawableContent(page);
    return (
        <Touchable
            aria-label={t('editor.page.pictureAction', { page: pageLabel, action: label })}
            onPress={() => (canDraw ? drawPages([page.id]) : openSheet(page.id, 'scene'))}
            className={cn(
                SIZE_CLASS_NAME,
                'items-center justify-center gap-1 rounded-2xl',
                TONE_CLASS_NAMES[tone].background,
            )}
        >
            <Icon icon={icon} color={tone} size={26} />
            <Text
                maxFontSizeMultiplier={1.4}
                className={cn('text-center font-medium text-sm', TONE_CLASS_NAMES[tone].text)}
            >
                {label}
            </Text>
        </Touchable>
    );
}
