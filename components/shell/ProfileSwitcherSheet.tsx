import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useProfiles, useSelectProfile } from '@/hooks/profiles/useProfiles';

export interface AllProfilesOption {
    isSelected: boolean;
    onChange: (isSelected: boolean) => void;
}

interface ProfileSwitcherSheetProps extends SheetProps {
    selectedProfileId: string | null;
    allProfilesOption?: AllProfilesOption;
}

export function ProfileSwitcherSheet({
    isOpen,
    onClose,
    selectedProfileId,
    allProfilesOption,
}: ProfileSwitcherSheetProps): ReactElement {
    const { t } = useTranslation();
    const profiles = useProfiles();
    const selectProfile = useSelectProfile();

    function handleSelect(profileId: string | null): void {
        if (profileId) selectProfile(profileId);
        allProfilesOption?.onChange(profileId === null);
        onClose();
    }

    function openProfileEditor(profileId: string): void {
        onClose();
        router.navigate(`/profiles/${profileId}`);
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('shell.profiles')}>
            <List>
                {allProfilesOption && (
                    <SelectionRow
                        role="radio"
                        icon={UsersRound}
                        title={t('shell.allProfiles')}
                        isSelected={allProfilesOption.isSelected}
                        onPress={() => handleSelect(null)}
                        className="pr-11"
                    />
                )}
                {profiles.map(({ id, name, photoKey }) => (
                    <View key={id} className="-mr-3 flex-row items-center gap-2">
                        <SelectionRow
                            role="radio"
                            leading={<Avatar mediaKey={photoKey} />}
                            title={name}
                            isSelected={id === selectedProfileId}
                            onPress={() => handleSelect(id)}
                            className="flex-1"
                        />
                        <IconButton
                            icon={Pencil}
                            color="muted"
                            iconSize={20}
                            accessibilityLabel={t('shell.editProfile', { name })}
                            onPress={() => openProfileEditor(id)}
                        />
                    </View>
                ))}
                <ListRow
                    icon={Plus}
                    tone="accent"
                    title={t('shell.addProfile')}
                    onPress={() => openProfileEditor('new')}
                />
            </List>
        </Sheet>
    );
}
