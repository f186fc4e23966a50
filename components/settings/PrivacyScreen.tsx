import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/shell/Header';
import { LegalLinks } from '@/components/shell/LegalLinks';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListCard } from '@/components/ui/ListCard';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAccountActions, useUser } from '@/hooks/account/useUser';
import { useShowError } from '@/hooks/ui/useErrorMessage';

const FACTS = [
    { name: 'photos', icon: Images },
    { name: 'sharing', icon: Link },
    { name: 'tracking', icon: EyeOff },
] as const;

export function PrivacyScreen(): ReactElement {
    const { t } = useTranslation();
    const user = useUser();
    const showError = useShowError();
    const { updateAccount } = useAccountActions();

    return (
        <Screen>
            <StackHeader title={t('settings.privacy.title')}>
                <ConnectionBanner />
            </StackHeader>
            <ScreenScrollView hasBottomInset className="gap-3.5">
                <Card className="gap-1.5 pt-1.5">
                    <SwitchRow
                        icon={Sparkles}
                        tone="story"
                        title={t('settings.privacy.aiConsent')}
                        isSelected={user?.hasAiConsent ?? false}
                        onChange={(hasAiConsent) => updateAccount({ hasAiConsent }).catch(showError)}
                    />
                    <Text variant="secondary">
                        {t('auth.consent.aiMessage', { provider: user?.aiProviderName })}
                    </Text>
                    <Text variant="secondary">{t('settings.privacy.withoutAi')}</Text>
                </Card>
                <ListCard>
                    {FACTS.map(({ name, icon }) => (
                        <InfoRow
                            key={name}
                            icon={icon}
                            tone="success"
                            title={t(`settings.privacy.facts.${name}.title`)}
                            message={t(`settings.privacy.facts.${name}.message`)}
                        />
                    ))}
                </ListCard>
                <LegalLinks />
            </ScreenScrollView>
        </Screen>
    );
}
