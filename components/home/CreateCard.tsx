import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Profile } from '@/domain/records';
import limits from '@/generated/limits.json';
import { useFreeCreationsLeft } from '@/hooks/account/useUser';

export function CreateCard({ profile }: { profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const freeCreationsLeft = useFreeCreationsLeft();
    const description =
        freeCreationsLeft === null
            ? t('home.createForProfile', { name: profile.name })
            : t('home.freeCreationsSummary', { count: freeCreationsLeft, total: limits.freeCreationCount });
    return (
        <Card className="py-1">
            <ListRow
                hasChevron
                isProminent
                icon={Sparkles}
                tone="warning"
                title={t('home.create')}
                description={description}
                onPress={() => router.navigate('/create')}
            />
        </Card>
    );
}
