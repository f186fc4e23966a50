import { compact } from 'es-toolkit/array';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { formatPlanDate } from '@/components/format/formatPlanDate';
import { StackHeader } from '@/components/shell/Header';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Profile } from '@/domain/records';
import limits from '@/generated/limits.json';
import { usePlanDay } from '@/hooks/plan/usePlanDays';

import { ActivityFields } from './ActivityFields';
import { RecentActivities } from './RecentActivities';
import { useActivityEditor, type EditorTarget } from './useActivityEditor';

const FIRST_SUGGESTED_TIME = '08:00';

interface ActivityEditorProps {
    profile: Profile;
    date: string;
    target: EditorTarget;
}

export function ActivityEditor({ profile, date, target }: ActivityEditorProps): ReactElement {
    const { t } = useTranslation();
    const day = { profileId: profile.id, date };
    const activities = usePlanDay(profile.id, date)?.activities ?? [];
    const { form, isSaving, submitForm, reuseActivity } = useActivityEditor(day, target);
    const isAtLimit = target.mode === 'add' && activities.length >= limits.activityMaxCount && !isSaving;
    const hasErrors = Object.keys(form.formState.errors).length > 0;
    const suggestedTime = compact(activities.map(({ time }) => time)).at(-1) ?? FIRST_SUGGESTED_TIME;

    return (
        <Screen>
            <StackHeader
                title={t(`plan.editor.titles.${target.mode}`)}
                trailing={<Text variant="secondary">{formatPlanDate(date, 'EEE, d MMM')}</Text>}
            >
                <ConnectionBanner />
                {isAtLimit && (
                    <Banner
                        tone="warning"
                        icon={CircleAlert}
                        message={t('errors.activity_limit_exceeded', limits)}
                    />
                )}
            </StackHeader>
            <ScreenScrollView>
                {target.mode === 'replace' && (
                    <Banner
                        tone="accent"
                        icon={ArrowLeftRight}
                        message={t('plan.editor.replaceNotice', {
                            name: profile.name,
                            title: target.activity.title,
                        })}
                    />
                )}
                {target.mode !== 'edit' && !isAtLimit && (
                    <RecentActivities day={day} hasTimes={target.mode === 'add'} onSelect={reuseActivity} />
                )}
                <ActivityFields form={form} profileId={profile.id} suggestedTime={suggestedTime} />
            </ScreenScrollView>
            <ScreenFooter>
                {hasErrors && <FieldError message={t('plan.editor.checkFields')} />}
                <Button
                    label={t('common.save')}
                    isBusy={isSaving}
                    isDisabled={isAtLimit}
                    onPress={submitForm}
                />
            </ScreenFooter>
        </Screen>
    );
}
