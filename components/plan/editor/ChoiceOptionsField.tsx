import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { EMPTY_OPTION_DRAFT } from '@/domain/plan/activityDraft';
import limits from '@/generated/limits.json';

import type { ActivityControl } from './activityFormSchema';
import { PictureField } from './PictureField';

export function ChoiceOptionsField({
    control,
    profileId,
}: {
    control: ActivityControl;
    profileId: string;
}): ReactElement {
    const { t } = useTranslation();
    const { fields, append, remove } = useFieldArray({ control, name: 'options' });
    const canRemove = fields.length > limits.choiceOptionMinCount;

    return (
        <>
            {fields.map(({ id }, index) => (
                <PictureField
                    key={id}
                    control={control}
                    name={`options.${index}.picture`}
                    label={t('plan.editor.optionPicture', { number: index + 1 })}
                    profileId={profileId}
                >
                    <FormTextField
                        control={control}
                        name={`options.${index}.title`}
                        label={t('plan.editor.option', { number: index + 1 })}
                        returnKeyType="done"
                        trailing={
                            canRemove && (
                                <IconButton
                                    icon={X}
                                    color="muted"
                                    iconSize={20}
                                    accessibilityLabel={t('plan.editor.removeOption', { number: index + 1 })}
                                    onPress={() => remove(index)}
                                />
                            )
                        }
                    />
                </PictureField>
            ))}
            {fields.length < limits.choiceOptionMaxCount && (
                <Button
                    variant="secondary"
                    size="small"
                    icon={Plus}
                    label={t('plan.editor.addOption')}
                    onPress={() => append(EMPTY_OPTION_DRAFT)}
                />
            )}
        </>
    );
}
