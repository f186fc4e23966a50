import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

import { StackHeader } from './Header';
import { useNavigateBack } from './useNavigateBack';

/** Shown for an unknown URL, and for a route whose record has been deleted. */
export function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    return (
        <Screen>
            <StackHeader />
            <ScreenScrollView hasBottomInset>
                <EmptyState
                    className="grow"
                    picture={<IconTile icon={SearchX} size="large" />}
                    title={t('shell.notFound.title')}
                    message={t('shell.notFound.message')}
                    action={{ label: t('shell.notFound.action'), onPress: navigateBack }}
                />
            </ScreenScrollView>
        </Screen>
    );
}
