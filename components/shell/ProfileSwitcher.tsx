import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/media/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';

import { ProfileSwitcherSheet, type AllProfilesOption } from './ProfileSwitcherSheet';

export function ProfileSwitcher({
    allProfilesOption,
}: {
    allProfilesOption?: AllProfilesOption;
}): ReactElement | null {
    const { t } = useTranslation();
    const profile = useSelectedProfile();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (!profile) return null;

    const isAllSelected = allProfilesOption?.isSelected ?? false;
    const name = isAllSelected ? t('shell.allProfiles') : profile.name;

    return (
        <>
            <Touchable
                aria-label={t('shell.switchProfile', { name })}
                onPress={() => setIsSheetOpen(true)}
                className="min-h-12 max-w-[52%] short:max-w-64 tablet:max-w-64 flex-row items-center gap-2 rounded-full border border-border bg-surface pr-3 pl-1"
            >
                <Avatar mediaKey={isAllSelected ? null : profile.photoKey} className="size-9.5" />
                <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
                    {name}
                </Text>
                <Icon icon={ChevronDown} size={18} />
            </Touchable>
            <ProfileSwitcherSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                selectedProfileId={isAllSelected ? null : profile.id}
                allProfilesOption={allProfilesOption}
            />
        </>
    );
}
