import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '@/components/feedback/Banner';
import { StackHeader } from '@/components/shell/Header';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import type { Profile } from '@/domain/records';
import limits from '@/generated/limits.json';
import { useProfiles } from '@/hooks/profiles/useProfiles';

import { MainPhotoField } from './MainPhotoField';
import { PlayerSettingsSheet } from './PlayerSettingsSheet';
import { ProfileDetailFields } from './ProfileDetailFields';
import type { ProfileFormValues } from './profileFormSchema';
import { useProfileEditor } from './useProfileEditor';
import { VoiceField } from './VoiceField';
import { WorldSection } from './WorldSection';

/** Edits `profile`, or creates a profile when it is null. */
export function ProfileEditor({ profile }: { profile: Profile | null }): ReactElement {
    const { t } = useTranslation();
    const { form, isSaving, saveDraft, confirmDeletion } = useProfileEditor(profile);
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
    const [isPlayerSheetOpen, setIsPlayerSheetOpen] = useState(false);
    const isAtLimit = useProfiles().length >= limits.profileMaxCount && !profile && !isSaving;

    // The form focuses its first invalid text field, which cannot reveal these two.
    function revealError(errors: FieldErrors<ProfileFormValues>): void {
        if (errors.photo) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
        else if (errors.namePronunciation) setIsPlayerSheetOpen(true);
    }

    return (
        <Screen>
            <StackHeader
                title={profile ? t('profile.editTitle', { name: profile.name }) : t('profile.newTitle')}
            >
                <ConnectionBanner />
                {isAtLimit && (
                    <Banner
                        tone="warning"
                        icon={CircleAlert}
                        message={t('errors.profile_limit_exceeded', limits)}
                    />
                )}
            </StackHeader>
            <ScreenScrollView ref={scrollViewRef}>
                <MainPhotoField control={form.control} />
                <ProfileDetailFields form={form} />
                <WorldSection control={form.control} />
                <Banner tone="muted" icon={ShieldCheck} message={t('profile.photo.permissionNote')} />
                <FormTextField
                    multiline
                    control={form.control}
                    name="supportNotes"
                    label={t('profile.supportNotes')}
                    placeholder={t('profile.supportNotesPlaceholder')}
                    description={t('profile.supportNotesDescription')}
                />
                <ListCard>
                    <VoiceField control={form.control} />
                    <ListRow
                        hasChevron
                        icon={SlidersHorizontal}
                        tone="accent"
                        title={t('profile.player.title')}
                        description={t('profile.player.description')}
                        onPress={() => setIsPlayerSheetOpen(true)}
                    />
                    {profile && (
                        <ListRow
                            icon={Trash}
                            tone="danger"
                            title={t('profile.delete')}
                            onPress={confirmDeletion}
                        />
                    )}
                </ListCard>
            </ScreenScrollView>
            <ScreenFooter>
                <Button
                    label={t('common.save')}
                    isBusy={isSaving}
                    isDisabled={isAtLimit}
                    onPress={() => form.handleSubmit(saveDraft, revealError)()}
                />
            </ScreenFooter>
            <PlayerSettingsSheet
                isOpen={isPlayerSheetOpen}
                onClose={() => setIsPlayerSheetOpen(false)}
                control={form.control}
            />
        </Screen>
    );
}
