import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { createTextSchema } from '@/components/ui/createTextSchema';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import limits from '@/generated/limits.json';
import { useCreationActions } from '@/hooks/creations/useCreations';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { showToast } from '@/native/showToast';

const REASONS = ['inappropriate', 'inaccurate', 'other'] as const;

interface ReportSheetProps extends SheetProps {
    subject: { creationId: string } & ({ messageId: string } | { pageId: string });
}

/** The form's state is outside the sheet's content, so closing the sheet keeps a typed comment. */
export function ReportSheet({ isOpen, onClose, subject }: ReportSheetProps): ReactElement {
    const { t } = useTranslation();
    const { createReport } = useCreationActions();
    const showError = useShowError();
    const { control, handleSubmit, reset, formState } = useForm({
        defaultValues: { reason: REASONS[0], comment: '' },
        resolver: zodResolver(
            z.object({
                reason: z.enum(REASONS),
                comment: createTextSchema(t, limits.reportCommentMaxLength),
            }),
        ),
    });
    const { field: reasonField } = useController({ control, name: 'reason' });

    const submitForm = handleSubmit(async (values) => {
        await createReport({ ...subject, ...values });
        onClose();
        reset();
        showToast('success', t('report.submitted'));
    });

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={t('messageId' in subject ? 'report.title.message' : 'report.title.picture')}
        >
            <ChipGroup
                label={t('report.reasonLabel')}
                options={REASONS.map((reason) => ({ value: reason, label: t(`report.reason.${reason}`) }))}
                value={reasonField.value}
                onChange={reasonField.onChange}
            />
            <FormTextField
                multiline
                control={control}
                name="comment"
                label={t('report.comment')}
                description={t('report.explanation')}
            />
            <Button
                label={t('report.submit')}
                isBusy={formState.isSubmitting}
                isDisabled={!isOpen}
                onPress={() => submitForm().catch(showError)}
            />
        </Sheet>
    );
}
