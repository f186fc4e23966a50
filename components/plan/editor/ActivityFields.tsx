import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { ACTIVITY_KINDS, type ActivityDraft } from '@/domain/plan/activityDraft';

import { ChoiceOptionsField } from './ChoiceOptionsField';
import { CreationField } from './CreationField';
import { PictureField } from './PictureField';
import { TimeField } from './TimeField';
import { TimerField } from './TimerField';

interface ActivityFieldsProps {
    form: UseFormReturn<ActivityDraft>;
    profileId: string;
    suggestedTime: string;
}

export function ActivityFields({ form, profileId, suggestedTime }: ActivityFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { control } = form;
    const [kind, creationId] = useWatch({ control, name: ['kind', 'creationId'] });
    const hasPicture = kind === 'text' || (kind === 'creation' && creationId !== null);

    function selectKind(selectedKind: ActivityDraft['kind']): void {
        form.setValue('kind', selectedKind);
        form.clearErrors();
    }

    const titleField = (
        <FormTextField
            control={control}
            name="title"
            label={t('plan.editor.title')}
            placeholder={t(
                kind === 'choice' ? 'plan.editor.choicePlaceholder' : 'plan.editor.titlePlaceholder',
            )}
            returnKeyType="done"
        />
    );

    return (
        <>
            <ChipGroup
                isLabelHidden
                label={t('plan.editor.kind')}
                options={ACTIVITY_KINDS.map((value) => ({ value, label: t(`plan.editor.kinds.${value}`) }))}
                value={kind}
                onChange={selectKind}
            />
            {kind === 'creation' && <CreationField form={form} profileId={profileId} />}
            {hasPicture && (
                <PictureField
                    control={control}
                    name="picture"
                    label={t('plan.editor.picture')}
                    profileId={profileId}
                >
                    {titleField}
                </PictureField>
            )}
            {kind === 'choice' && titleField}
            {kind === 'choice' && <ChoiceOptionsField control={control} profileId={profileId} />}
            <View className="gap-2">
                <ListCard>
                    <TimeField control={control} suggestedTime={suggestedTime} />
                    {kind !== 'creation' && <TimerField control={control} />}
                </ListCard>
                <Text variant="caption" className="px-4">
                    {t('plan.editor.scheduleNote')}
                </Text>
            </View>
        </>
    );
}
