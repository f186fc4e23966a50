import type { ReactElement } from 'react';
import { useController, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { WorldItemDraft } from '@/domain/profileDraft';
import { worldItemKindSchema } from '@/domain/recordSchemas';
import { useDiscardConfirmation } from '@/hooks/ui/useDiscardGuard';

import { WorldItemPhotosField } from './WorldItemPhotosField';

interface WorldItemSheetProps extends SheetProps {
    form: UseFormReturn<WorldItemDraft>;
    /** Null while a new item is being added. */
    editedItem: WorldItemDraft | null;
    onSubmit: (item: WorldItemDraft) => void;
    onDelete: (item: WorldItemDraft) => unknown;
}

export function WorldItemSheet({
    isOpen,
    onClose,
    form,
    editedItem,
    onSubmit,
    onDelete,
}: WorldItemSheetProps): ReactElement {
    const { t } = useTranslation();
    const { isDirty } = useFormState({ control: form.control });
    const confirmDiscard = useDiscardConfirmation();

    async function handleClose(): Promise<void> {
        if (!isDirty || (await confirmDiscard())) onClose();
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={handleClose}
            isDismissible={!isDirty}
            title={
                editedItem
                    ? t('profile.world.edit', { label: editedItem.label })
                    : t('profile.world.addTitle')
            }
        >
            <WorldItemFields form={form} />
            <View className="flex-row flex-wrap gap-3 pt-1">
                {editedItem && (
                    <Button
                        variant="danger"
                        label={t('common.delete')}
                        onPress={() => onDelete(editedItem)}
                    />
                )}
                <Button label={t('common.done')} onPress={form.handleSubmit(onSubmit)} className="grow" />
            </View>
        </Sheet>
    );
}

function WorldItemFields({ form: { control, setFocus } }: Pick<WorldItemSheetProps, 'form'>): ReactElement {
    const { t } = useTranslation();
    const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
    return (
        <>
            <ChipGroup
                isLabelHidden
                label={t('profile.world.kind')}
                options={worldItemKindSchema.options.map((value) => ({
                    value,
                    label: t(`profile.world.kinds.${value}.name`),
                }))}
                value={kind}
                onChange={setKind}
            />
            <FormTextField
                control={control}
                name="label"
                label={t('profile.world.label')}
                placeholder={t(`profile.world.kinds.${kind}.labelPlaceholder`)}
                autoComplete="off"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('relation')}
            />
            <FormTextField
                control={control}
                name="relation"
                label={t(`profile.world.kinds.${kind}.relation`)}
                placeholder={t(`profile.world.kinds.${kind}.relationPlaceholder`)}
                returnKeyType="done"
            />
            <WorldItemPhotosField control={control} />
        </>
    );
}
