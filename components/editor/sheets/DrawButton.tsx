import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Page } from '@/domain/records';
import { useImageRequests } from '@/hooks/creations/useImageRequests';

interface DrawButtonProps {
    page: Page;
    isDraft: boolean;
    isDisabled: boolean;
    onClose: () => unknown;
}

/** Closes a sheet and draws its page. It only closes for a draft, which gets its pictures from Generate. */
export function DrawButton({ page, isDraft, isDisabled, onClose }: DrawButtonProps): ReactElement {
    const { t } = useTranslation();
    const { drawPages } = useImageRequests(page.creationId);
    if (isDraft) return <Button label={t('common.done')} isDisabled={isDisabled} onPress={onClose} />;

    function handlePress(): void {
        onClose();
        drawPages([page.id]);
    }

    return (
        <Button
            icon={page.imageKey ? RotateCw : Sparkles}
            label={t(page.imageKey ? 'editor.actions.regenerate' : 'editor.actions.draw')}
            isDisabled={isDisabled}
            onPress={handlePress}
        />
    );
}
