import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DroppedRequestBanner } from '@/components/creations/DroppedRequestBanner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ScreenFooter } from '@/components/ui/Screen';
import { PAGE_COUNT_RANGES } from '@/domain/creations/pageEditing';
import type { Creation } from '@/domain/records';
import { canStartGeneration } from '@/domain/writes/applyCreationWrites';
import { useImageRequests } from '@/hooks/creations/useImageRequests';
import { useDroppedRequests } from '@/hooks/sync/useWriteQueue';
import { showToast } from '@/native/showToast';

import { AddPageSheet } from './sheets/AddPageSheet';
import { useApproval } from './useApproval';

export function EditorFooter({ creation }: { creation: Creation }): ReactElement {
    const { t } = useTranslation();
    const { id, type, status, pages } = creation;
    const { blockers, isApproving, requestApproval } = useApproval(creation);
    const { startGeneration } = useImageRequests(id);
    const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
    const needsGeneration = canStartGeneration(creation);
    const droppedRequest = useDroppedRequests(id).find(
        (request) => request.type === (needsGeneration ? 'generateCreation' : 'approveCreation'),
    );

    function handleAdd(): void {
        const { maxCount } = PAGE_COUNT_RANGES[type];
        if (pages.length < maxCount) setIsAddSheetOpen(true);
        else showToast('info', t(`editor.${type}.maxCount`, { maxCount }));
    }

    function getMainAction(): ButtonProps {
        if (needsGeneration)
            return { icon: Sparkles, label: t('chat.outline.generate'), onPress: startGeneration };
        if (status === 'approved' && !isApproving) {
            return { icon: Play, label: t('editor.open'), onPress: () => router.replace(`/creations/${id}`) };
        }
        return { icon: Check, label: t('editor.approve'), isBusy: isApproving, onPress: requestApproval };
    }

    const mainAction = getMainAction();
    return (
        <ScreenFooter isRaised className="gap-2">
            {droppedRequest && <DroppedRequestBanner request={droppedRequest} onRetry={mainAction.onPress} />}
            {blockers.length > 0 && (
                <View className="items-center">
                    <FieldError
                        message={blockers
                            .map(({ reason, count }) => t(`editor.blockers.${reason}`, { count }))
                            .join(' ')}
                    />
                </View>
            )}
            <View className="flex-row flex-wrap gap-3">
                <Button
                    variant="secondary"
                    icon={Plus}
                    label={t(`editor.${type}.addShort`)}
                    accessibilityLabel={t(`editor.${type}.add`)}
                    onPress={handleAdd}
                    className="grow"
                />
                <Button {...mainAction} className="grow-12" />
            </View>
            <AddPageSheet
                isOpen={isAddSheetOpen}
                onClose={() => setIsAddSheetOpen(false)}
                creation={creation}
            />
        </ScreenFooter>
    );
}
