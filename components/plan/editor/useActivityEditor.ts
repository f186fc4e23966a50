import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNavigateBack } from '@/components/shell/useNavigateBack';
import {
    EMPTY_ACTIVITY_DRAFT,
    getChangeOfPlan,
    toActivityDraft,
    type ActivityDraft,
} from '@/domain/plan/activityDraft';
import type { PlanDayRef } from '@/domain/plan/planDays';
import type { Activity } from '@/domain/records';
import { useImportActivity } from '@/hooks/plan/useImportActivity';
import { usePlanActions } from '@/hooks/plan/usePlanDays';
import { useDiscardConfirmation, useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { showToast } from '@/native/showToast';

import { createActivitySchema } from './activityFormSchema';

export type EditorTarget = { mode: 'add' } | { mode: 'edit' | 'replace'; activity: Activity };

interface ActivityEditorState {
    form: UseFormReturn<ActivityDraft>;
    isSaving: boolean;
    submitForm: () => Promise<void>;
    reuseActivity: (activity: Activity) => Promise<void>;
}

function getInitialDraft(target: EditorTarget): ActivityDraft {
    switch (target.mode) {
        case 'add':
            return EMPTY_ACTIVITY_DRAFT;
        case 'edit':
            return toActivityDraft(target.activity);
        case 'replace':
            return { ...EMPTY_ACTIVITY_DRAFT, time: target.activity.time };
    }
}

export function useActivityEditor(day: PlanDayRef, target: EditorTarget): ActivityEditorState {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const [activityId] = useState(() => (target.mode === 'add' ? randomUUID() : target.activity.id));
    // Read once, because a repeated Save would otherwise cross out the replacement itself.
    const [changeOfPlan] = useState(() =>
        target.mode === 'replace' ? getChangeOfPlan(target.activity) : null,
    );
    const form = useForm({
        defaultValues: getInitialDraft(target),
        resolver: zodResolver(createActivitySchema(t)),
    });
    const { isDirty } = form.formState;
    const { disableGuard } = useDiscardGuard(isDirty);
    const confirmDiscard = useDiscardConfirmation();
    const importActivity = useImportActivity();
    const { saveActivity } = usePlanActions();

    const save = useMutation({
        mutationFn: async (draft: ActivityDraft) =>
            saveActivity(day, activityId, { ...(await importActivity(draft)), ...changeOfPlan }),
        onError: useShowError(),
    });

    function saveDraft(draft: ActivityDraft): void {
        save.mutate(draft, {
            onSuccess() {
                // A new activity is appended, often below the visible part of the plan.
                if (target.mode === 'add')
                    showToast('success', t('plan.editor.added', { title: draft.title }));
                disableGuard();
                navigateBack();
            },
        });
    }

    async function reuseActivity(activity: Activity): Promise<void> {
        if (isDirty && !(await confirmDiscard())) return;
        const { time } = target.mode === 'replace' ? target.activity : activity;
        saveDraft({ ...toActivityDraft(activity), time });
    }

    return {
        form,
        isSaving: save.isPending || save.isSuccess,
        submitForm: form.handleSubmit(saveDraft),
        reuseActivity,
    };
}
