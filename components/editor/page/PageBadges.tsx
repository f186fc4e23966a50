import { upperFirst } from 'es-toolkit/string';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '@/components/format/formatDuration';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { showsOutfit } from '@/domain/creations/pageEditing';
import { resolveOutfit } from '@/domain/creations/personalization';
import type { Page, Profile } from '@/domain/records';

import type { OpenPageSheet } from '../pageSheet';

interface PageBadgesProps {
    page: Page;
    pageLabel: string;
    profile: Profile;
    openSheet: OpenPageSheet;
}

export function PageBadges({ page, pageLabel, profile, openSheet }: PageBadgesProps): ReactElement {
    const { t } = useTranslation();
    const outfit = upperFirst(resolveOutfit(page, profile)) || t('editor.outfit.chip');
    const duration = page.timerSeconds === null ? null : formatDuration(page.timerSeconds, t);
    const isPhoto = page.imageSource === 'photo';

    return (
        <View className="flex-row flex-wrap gap-1.5">
            {showsOutfit(page) && (
                <BadgeButton
                    icon={Shirt}
                    label={outfit}
                    accessibilityLabel={t('editor.page.outfit', { page: pageLabel, outfit })}
                    onPress={() => openSheet(page.id, 'outfit')}
                />
            )}
            {isPhoto && <Badge icon={Camera} label={t('editor.page.ownPhoto')} />}
            {!isPhoto && page.isPersonalCare && (
                <Badge icon={ShieldCheck} label={t('editor.page.objectsOnly')} />
            )}
            {duration !== null && (
                <BadgeButton
                    icon={Timer}
                    label={duration}
                    accessibilityLabel={t('editor.page.timer', { page: pageLabel, duration })}
                    onPress={() => openSheet(page.id, 'timer')}
                />
            )}
            {page.videoKey !== null && (
                <BadgeButton
                    icon={Video}
                    label={t('editor.page.video')}
                    accessibilityLabel={t('editor.page.videoLabel', { page: pageLabel })}
                    onPress={() => openSheet(page.id, 'video')}
                />
            )}
        </View>
    );
}

interface BadgeButtonProps {
    icon: LucideIcon;
    label: string;
    accessibilityLabel: string;
    onPress: () => void;
}

/** The padding makes a 48-high target, and the negative margin keeps the badge's own height in the layout. */
function BadgeButton({ icon, label, accessibilityLabel, onPress }: BadgeButtonProps): ReactElement {
    return (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} className="-my-2.75 max-w-full py-2.75">
            <Badge icon={icon} label={label} />
        </Touchable>
    );
}
