import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { createTextSchema } from '@/components/ui/createTextSchema';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { Creation } from '@/domain/records';
import limits from '@/generated/limits.json';
import { useCreationActions } from '@/hooks/creations/useCreations';
import { useImageRequests } from '@/hooks/creations/useImageRequests';
import { useShowError } from '@/hooks/ui/useErrorMessage';

export function AddPageSheet({
    isOpen,
    onClose,
    creation,
}: SheetProps & { creation: Creation }): ReactElement {
    const { t } = useTranslation();
    const { saveCreation } = useCreationActions();
    const { drawPages } = useImageRequests(creation.id);
    const showError = useShowError();
    const { control, handleSubmit, reset, formState } = useForm({
        defaultValues: { text: '', sceneDescription: '' },
        resolver: zodResolver(
            z.object({
                text: createTextSchema(t, limits.pageTextMaxLength, t('editor.newPage.textRequired')),
                sceneDescription: createTextSchema(t, limits.sceneDescriptionMaxLength),
            }),
        ),
    });
    const canDraw = creation.status !== 'drafting';

    function addPage({ shouldDraw }: { shouldDraw: boolean }): void {
        handleSubmit(async (values) => {
            const page = { ...values, id: randomUUID(), outfitOverride: null, timerSeconds: null };
            await saveCreation(creation.id, ({ pages }) => ({ pages: [...pages, page] }));
            onClose();
            reset();
            if (shouldDraw) drawPages([page.id]);
        })().catch(showError);
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t(`editor.${creation.type}.add`)}>
            <FormTextField multiline control={control} name="text" label={t('editor.newPage.text')} />
            <FormTextField
                control={control}
                name="sceneDescription"
                label={t('editor.newPage.scene')}
                returnKeyType="done"
            />
            {canDraw && (
                <Button
                    icon={Sparkles}
                    label={t('editor.newPage.addAndDraw')}
                    isDisabled={formState.isSubmitting}
                    onPress={() => addPage({ shouldDraw: true })}
                    className="mt-1 -mb-2"
                />
            )}
            <Button
                variant={canDraw ? 'ghost' : 'primary'}
                size={canDraw ? 'small' : 'large'}
                label={t(canDraw ? 'editor.newPage.addOnly' : 'common.add')}
                isDisabled={formState.isSubmitting}
                onPress={() => addPage({ shouldDraw: false })}
            />
        </Sheet>
    );
}
