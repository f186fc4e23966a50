import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNavigateBack } from '@/components/shell/useNavigateBack';
import type { ProfileDraft } from '@/domain/profileDraft';
import type { Profile } from '@/domain/records';
import { useCreations } from '@/hooks/creations/useCreations';
import { useProfileActions, useSelectProfile, useWorldItems } from '@/hooks/profiles/useProfiles';
import { useSaveProfile } from '@/hooks/profiles/useSaveProfile';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useShowError } from '@/hooks/ui/useErrorMessage';

import { createProfileSchema, getProfileFormValues, type ProfileForm } from './profileFormSchema';

interface ProfileEditorState {
    form: ProfileForm;
    isSaving: boolean;
    saveDraft: (draft: ProfileDraft) => void;
    confirmDeletion: () => Promise<void>;
}

/** Holds the form of `profile`, or of a new profile when it is null. */
export function useProfileEditor(profile: Profile | null): ProfileEditorState {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const [profileId] = useState(() => profile?.id ?? randomUUID());
    const worldItems = useWorldItems(profileId);
    const creationCount = useCreations(profileId).length;
    const [defaultValues] = useState(() => getProfileFormValues(profile, worldItems));
    const form = useForm({ defaultValues, resolver: zodResolver(createProfileSchema(t)) });
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);
    const { deleteProfile } = useProfileActions();
    const selectProfile = useSelectProfile();
    const requestConfirmation = useConfirmation();
    const showError = useShowError();

    function closeEditor(): void {
        disableGuard();
        navigateBack();
    }

    const save = useMutation({
        mutationFn: useSaveProfile(profileId, defaultValues.worldItems),
        onError: showError,
    });

    function saveDraft(draft: ProfileDraft): void {
        save.mutate(draft, {
            onSuccess() {
                if (!profile) selectProfile(profileId);
                closeEditor();
            },
        });
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('profile.deleteTitle', { name: defaultValues.name }),
            message: t('profile.deleteMessage', { count: creationCount }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        closeEditor();
        await deleteProfile(profileId).catch(showError);
    }

    return { form, isSaving: save.isPending || save.isSuccess, saveDraft, confirmDeletion };
}
