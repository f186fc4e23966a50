import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';

import type { ProfileForm } from './profileFormSchema';

export function ProfileDetailFields({ form: { control, setFocus } }: { form: ProfileForm }): ReactElement {
    const { t } = useTranslation();
    // With enlarged text, one label would wrap and misalign the two fields, so each gets a row.
    const pairedFieldClassName = useWindowDimensions().fontScale > 1.1 ? 'w-full' : 'grow basis-36';
    return (
        <View className="gap-3">
            <FormTextField
                control={control}
                name="name"
                label={t('profile.name')}
                // Autofill would offer the creator's own name.
                autoComplete="off"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('pronouns')}
            />
            <View className="flex-row flex-wrap gap-3">
                <FormTextField
                    control={control}
                    name="pronouns"
                    label={t('profile.pronouns')}
                    placeholder={t('profile.pronounsPlaceholder')}
                    autoCapitalize="none"
                    autoCorrect={false}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('birthYear')}
                    className={pairedFieldClassName}
                />
                <FormTextField
                    control={control}
                    name="birthYear"
                    label={t('profile.birthYear')}
                    inputMode="numeric"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('defaultOutfit')}
                    className={pairedFieldClassName}
                />
            </View>
            <FormTextField
                control={control}
                name="defaultOutfit"
                label={t('profile.outfit')}
                placeholder={t('profile.outfitPlaceholder')}
                returnKeyType="done"
            />
        </View>
    );
}
