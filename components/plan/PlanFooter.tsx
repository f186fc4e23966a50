import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenColumn } from '@/components/ui/Screen';
import type { PlanDayRef } from '@/domain/plan/planDays';
import { useStartPlayerMode } from '@/hooks/player/usePlayerMode';

export function PlanFooter({ day, isEmpty }: { day: PlanDayRef; isEmpty: boolean }): ReactElement {
    const { t } = useTranslation();
    const startPlayerMode = useStartPlayerMode();
    const openNewActivity = (): void =>
        router.navigate({ pathname: '/activities/new', params: { date: day.date } });

    if (isEmpty) {
        return (
            <ScreenColumn className="py-3">
                <Button icon={Plus} label={t('plan.addActivity')} onPress={openNewActivity} />
            </ScreenColumn>
        );
    }
    return (
        <ScreenColumn className="flex-row flex-wrap gap-3 py-3">
            <Button
                variant="secondary"
                icon={Plus}
                label={t('common.add')}
                accessibilityLabel={t('plan.addActivity')}
                onPress={openNewActivity}
                className="grow"
            />
            <Button
                icon={Play}
                label={t('plan.start')}
                onPress={() => startPlayerMode({ kind: 'plan', ...day })}
                className="grow-12"
            />
        </ScreenColumn>
    );
}
