import { router } from 'expo-router';
import { cn } from 'heroui-native/utils';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TYPE_APPEARANCES } from '@/components/creations/creationAppearance';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SceneFan } from '@/components/feedback/SceneFan';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ActivityDraft } from '@/domain/plan/activityDraft';
import { listCreationCovers, type LabeledPicture } from '@/domain/plan/activityPictures';
import { useCreation, useCreations } from '@/hooks/creations/useCreations';

import { describeCreation } from '../describeCreation';
import { PictureGrid } from './PictureGrid';

interface CreationFieldProps {
    form: UseFormReturn<ActivityDraft>;
    profileId: string;
}

/** Links an approved creation, and copies its title and first picture into the activity. */
export function CreationField({ form: { control, setValue }, profileId }: CreationFieldProps): ReactElement {
    const { t } = useTranslation();
    const {
        field: { value: creationId, onChange },
        fieldState: { error },
    } = useController({ control, name: 'creationId' });
    const creation = useCreation(creationId);
    const [isSheetOpen, setIsSheetOpen] = useState(creationId === null);

    function linkCreation({ id, label, imageKey }: LabeledPicture): void {
        setValue('title', label, { shouldValidate: true });
        setValue('picture', { mediaKey: imageKey });
        onChange(id);
        setIsSheetOpen(false);
    }

    function openCreateTab(): void {
        setIsSheetOpen(false);
        router.dismissTo('/create');
    }

    return (
        <View className="gap-1.5">
            <Card className={cn('py-1', error && 'border border-danger')}>
                <ListRow
                    hasChevron
                    {...TYPE_APPEARANCES[creation?.type ?? 'story']}
                    title={creation?.approvedContent?.title ?? t('plan.editor.chooseCreation')}
                    description={creation ? describeCreation(creation, t) : undefined}
                    onPress={() => setIsSheetOpen(true)}
                />
            </Card>
            <FieldError message={error?.message} />
            <Sheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('plan.editor.chooseCreation')}
            >
                <ApprovedCreations profileId={profileId} onSelect={linkCreation} onCreate={openCreateTab} />
            </Sheet>
        </View>
    );
}

function ApprovedCreations({
    profileId,
    onSelect,
    onCreate,
}: {
    profileId: string;
    onSelect: (cover: LabeledPicture) => void;
    onCreate: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const creations = useCreations(profileId);
    const covers = useMemo(() => listCreationCovers(creations), [creations]);
    if (covers.length > 0) return <PictureGrid pictures={covers} onSelect={onSelect} />;
    return (
        <EmptyState
            className="py-4"
            picture={<SceneFan height={110} />}
            title={t('plan.editor.noCreationsTitle')}
            message={t('plan.editor.noCreationsMessage')}
            action={{ icon: Sparkles, label: t('home.create'), onPress: onCreate }}
        />
    );
}
