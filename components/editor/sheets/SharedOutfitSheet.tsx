import { zodResolver } from '@hookform/resolvers/zod';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { createTextSchema } from '@/components/ui/createTextSchema';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { getSharedOutfit, hasDrawableContent, showsOutfit } from '@/domain/creations/pageEditing';
import type { Creation, Profile } from '@/domain/records';
import limits from '@/generated/limits.json';
import { useImageRequests } from '@/hooks/creations/useImageRequests';
import { useSavePages } from '@/hooks/creations/useSavePages';

import { OutfitField } from './OutfitField';

interface SharedOutfitSheetProps extends SheetProps {
    creation: Creation;
    profile: Profile;
}

/** Sets the `outfitOverride` of every page. */
export function SharedOutfitSheet({
    isOpen,
    onClose,
    creation,
    profile,
}: SharedOutfitSheetProps): ReactElement {
    const { t } = useTranslation();
    const savePages = useSavePages(creation.id);
    const { drawPages } = useImageRequests(creation.id);
    const { control, handleSubmit } = useForm({
        mode: 'onChange',
        values: { outfit: getSharedOutfit(creation.pages) ?? '' },
        resolver: zodResolver(z.object({ outfit: createTextSchema(t, limits.outfitMaxLength) })),
    });
    const affectedPageIds = creation.pages
        .filter((page) => page.imageKey !== null && showsOutfit(page) && hasDrawableContent(page))
        .map(({ id }) => id);

    function applyOutfit(onSaved?: () => void): Promise<unknown> {
        return handleSubmit(({ outfit }) => {
            onClose();
            savePages((pages) => pages.map((page) => ({ ...page, outfitOverride: outfit || null })), onSaved);
        })();
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t(`editor.${creation.type}.sharedOutfit`)}>
            <Controller
                control={control}
                name="outfit"
                render={({ field, fieldState }) => (
                    <OutfitField
                        profile={profile}
                        pages={creation.pages}
                        value={field.value}
                        errorMessage={fieldState.error?.message}
                        onChangeText={field.onChange}
                        onBlur={field.onBlur}
                    />
                )}
            />
            {affectedPageIds.length > 0 ? (
                <>
                    <Button
                        icon={RotateCw}
                        label={t('editor.outfit.applyAndRegenerate')}
                        onPress={() => applyOutfit(() => drawPages(affectedPageIds))}
                    />
                    <Button
                        variant="ghost"
                        size="small"
                        label={t('editor.outfit.applyOnly')}
                        onPress={applyOutfit}
                        className="-mt-2"
                    />
                </>
            ) : (
                <Button label={t('editor.outfit.apply')} onPress={applyOutfit} />
            )}
        </Sheet>
    );
}
