import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { useHttpClient } from '@/hooks/useServices';

const PAGE_NAMES = ['terms', 'privacy'] as const;

/** Links to the Terms and Privacy pages, which the API's server also serves. */
export function LegalLinks(): ReactElement {
    const { t } = useTranslation();
    const httpClient = useHttpClient();
    const showError = useShowError();
    return (
        <View className="flex-row justify-center">
            {PAGE_NAMES.map((pageName) => (
                <Touchable
                    key={pageName}
                    role="link"
                    onPress={() => openURL(httpClient.getUri({ url: `/${pageName}` })).catch(showError)}
                    className="min-h-12 justify-center px-3"
                >
                    <Text variant="caption" className="underline">
                        {t(`auth.registerForm.${pageName}`)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
