import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { PlanDayRef } from '@/domain/plan/planDays';
import type { Activity } from '@/domain/records';
import { useResetPlanDay } from '@/hooks/plan/useResetPlanDay';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';

interface DayActionsSheetProps extends SheetProps {
    day: PlanDayRef;
    activities: Activity[];
    onRepeat: () => void;
    onPrint: () => void;
}

export function DayActionsSheet({
    isOpen,
    onClose,
    day,
    activities,
    onRepeat,
    onPrint,
}: DayActionsSheetProps): ReactElement {
    const { t } = useTranslation();
    const resetPlanDay = useResetPlanDay(day, activities);
    const requestConfirmation = useConfirmation();
    const showError = useShowError();
    const hasProgress = activities.some(
        ({ completedAt, chosenOptionId }) => completedAt !== null || chosenOptionId !== null,
    );

    async function confirmReset(): Promise<void> {
        onClose();
        const isConfirmed = await requestConfirmation({
            title: t('plan.day.resetTitle'),
            message: t('plan.day.resetMessage'),
            confirmLabel: t('plan.day.resetConfirm'),
            isDestructive: true,
        });
        if (isConfirmed) await resetPlanDay().catch(showError);
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={formatPlanDate(day.date)}>
            <List>
                <ListRow
                    icon={Repeat}
                    tone="accent"
                    title={t('plan.repeat.title')}
                    description={t('plan.day.repeatDescription')}
                    onPress={onRepeat}
                />
                <ListRow icon={Printer} title={t('print.title')} onPress={onPrint} />
                <ListRow
                    icon={RotateCcw}
                    title={t('plan.day.reset')}
                    description={t('plan.day.resetDescription')}
                    isDisabled={!hasProgress}
                    onPress={confirmReset}
                />
            </List>
        </Sheet>
    );
}
