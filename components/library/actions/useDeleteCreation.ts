import { useTranslation } from 'react-i18next';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import type { Creation } from '@/domain/records';
import { useCreationActions } from '@/hooks/creations/useCreations';
import { usePlanDays } from '@/hooks/plan/usePlanDays';
import { useToday } from '@/hooks/plan/useToday';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { useActiveShares } from '@/hooks/sharing/useActiveShares';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { showToast } from '@/native/showToast';

const MAX_LISTED_DATE_COUNT = 4;

/** Returns a function that deletes `creation` after a confirmation that names what depends on it. */
export function useDeleteCreation({ id, profileId, title }: Creation): () => Promise<void> {
    const { t } = useTranslation();
    const { deleteCreation } = useCreationActions();
    const requestConfirmation = useConfirmation();
    const showError = useShowError();
    const profile = useProfile(profileId);
    const planDays = usePlanDays(profileId);
    const today = useToday();
    const isShared = useActiveShares(id).length > 0;

    function describeLinkedPlans(): string | null {
        const linkedDays = planDays.filter(
            ({ date, activities }) => date >= today && activities.some(({ creationId }) => creationId === id),
        );
        if (linkedDays.length === 0) return null;

        const dateLabels = linkedDays
            .slice(0, MAX_LISTED_DATE_COUNT)
            .map(({ date }) => (date === today ? t('library.delete.today') : formatPlanDate(date)));
        const unlistedCount = linkedDays.length - dateLabels.length;
        if (unlistedCount > 0) dateLabels.push(t('library.delete.moreDays', { count: unlistedCount }));
        const dates = dateLabels.map((label) => `• ${label}`).join('\n');
        return t('library.delete.plans', { name: profile?.name, dates });
    }

    return async () => {
        const warning = t(isShared ? 'library.delete.sharedMessage' : 'library.delete.message');
        const isConfirmed = await requestConfirmation({
            title: t('library.delete.title', { title }),
            message: [warning, describeLinkedPlans()].filter(Boolean).join('\n\n'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await deleteCreation(id).then(
            () => showToast('success', t('library.delete.success', { title })),
            showError,
        );
    };
}
