import { compact, uniq } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import type { Page, Profile } from '@/domain/records';
import type { AutosavedField } from '@/hooks/creations/useAutosavedField';

const MAX_SUGGESTION_COUNT = 3;

interface OutfitFieldProps extends AutosavedField {
    profile: Profile;
    /** Their inferred outfits are suggested. */
    pages: Page[];
}

export function OutfitField({ profile, pages, ...fieldProps }: OutfitFieldProps): ReactElement {
    const { t } = useTranslation();
    const suggestions = uniq(compact(pages.map((page) => page.inferredOutfit))).slice(
        0,
        MAX_SUGGESTION_COUNT,
    );
    return (
        <View className="gap-2">
            <TextField
                label={t('editor.outfit.label', { name: profile.name })}
                placeholder={t('editor.outfit.placeholder')}
                description={
                    profile.defaultOutfit
                        ? t('editor.outfit.defaultDescription', { outfit: profile.defaultOutfit })
                        : t('editor.outfit.inferredDescription')
                }
                autoCapitalize="none"
                returnKeyType="done"
                {...fieldProps}
            />
            <View className="flex-row flex-wrap gap-x-2">
                {suggestions.map((outfit) => (
                    <Chip
                        key={outfit}
                        label={upperFirst(outfit)}
                        onPress={() => fieldProps.onChangeText(outfit)}
                    />
                ))}
            </View>
        </View>
    );
}
