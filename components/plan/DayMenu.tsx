import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { PrintSheet } from '@/components/print/PrintSheet';
import { Button } from '@/components/ui/Button';
import type { PlanDayRef } from '@/domain/plan/planDays';
import type { Activity } from '@/domain/records';
import { getPlanDayPath } from '@/services/writeRequests';

import { DayActionsSheet } from './DayActionsSheet';
import { RepeatDaySheet } from './repeat/RepeatDaySheet';

export function DayMenu({ day, activities }: { day: PlanDayRef; activities: Activity[] }): ReactElement {
    const { t } = useTranslation();
    const [openSheet, setOpenSheet] = useState<'actions' | 'repeat' | 'print' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);

    return (
        <>
            <Button
                variant="ghost"
                size="small"
                label={t('plan.day.options')}
                onPress={() => setOpenSheet('actions')}
                className="-mx-4"
            />
            <DayActionsSheet
                isOpen={openSheet === 'actions'}
                onClose={closeSheet}
                day={day}
                activities={activities}
                onRepeat={() => setOpenSheet('repeat')}
                onPrint={() => setOpenSheet('print')}
            />
            <RepeatDaySheet
                isOpen={openSheet === 'repeat'}
                onClose={closeSheet}
                day={day}
                activities={activities}
            />
            <PrintSheet
                isOpen={openSheet === 'print'}
                onClose={closeSheet}
                contentType="day"
                pdfPath={`${getPlanDayPath(day)}/pdf`}
                title={formatPlanDate(day.date)}
            />
        </>
    );
}
