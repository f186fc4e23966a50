import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { Activity, PlanDay } from '@/domain/records';

import { ActivitySummary } from './ActivitySummary';
import { useActivityCommands } from './useActivityCommands';

interface ActivityActionsSheetProps extends SheetProps {
    planDay: PlanDay;
    activity: Activity;
}

export function ActivityActionsSheet({
    isOpen,
    onClose,
    planDay,
    activity,
}: ActivityActionsSheetProps): ReactElement {
    const { t } = useTranslation();
    const { openEditor, moveActivity, markNotDone, updateActivity, confirmDeletion } = useActivityCommands(
        planDay,
        activity,
        onClose,
    );
    const { order, isCanceled, replacedActivity } = activity;
    const isCompleted = activity.completedAt !== null;

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={activity.title}
            header={<ActivitySummary isSheetHeader activity={activity} />}
        >
            <MoveButtons index={order} itemCount={planDay.activities.length} onMove={moveActivity} />
            <List>
                {isCompleted && (
                    <ListRow
                        icon={Undo2}
                        tone="accent"
                        title={t('plan.actions.markNotDone')}
                        onPress={markNotDone}
                    />
                )}
                {isCanceled && (
                    <ListRow
                        icon={Undo2}
                        tone="accent"
                        title={t('plan.actions.restore')}
                        onPress={() => updateActivity({ isCanceled: false })}
                    />
                )}
                <ListRow icon={Pencil} title={t('common.edit')} onPress={() => openEditor('edit')} />
                {!isCompleted && (
                    <ListRow
                        icon={ArrowLeftRight}
                        tone="warning"
                        title={t('plan.actions.replace')}
                        description={t('plan.actions.replaceDescription')}
                        onPress={() => openEditor('replace')}
                    />
                )}
                {!isCompleted && !isCanceled && (
                    <ListRow
                        icon={Ban}
                        tone="warning"
                        title={t('plan.actions.cancel')}
                        description={t('plan.actions.cancelDescription')}
                        onPress={() => updateActivity({ isCanceled: true })}
                    />
                )}
                {replacedActivity && (
                    <ListRow
                        icon={EyeOff}
                        title={t('plan.actions.hideChange')}
                        onPress={() => updateActivity({ replacedActivity: null })}
                    />
                )}
                <ListRow icon={Trash} tone="danger" title={t('common.delete')} onPress={confirmDeletion} />
            </List>
        </Sheet>
    );
}
