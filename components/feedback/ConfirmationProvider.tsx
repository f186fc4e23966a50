import { Dialog } from 'heroui-native/dialog';
import { PortalHost } from 'heroui-native/portal';
import {
    useCallback,
    useEffect,
    useLayoutEffect,
    useState,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/account/useSession';
import { useIsPlayerModeActive } from '@/hooks/player/usePlayerMode';
import {
    ConfirmationContext,
    type ConfirmationRequest,
    type RequestConfirmation,
} from '@/hooks/ui/useConfirmation';
import { useOverlayRegistration } from '@/hooks/ui/useOverlayRegistration';

const CONTENT_ANIMATION = { entering: FadeIn.duration(200), exiting: FadeOut.duration(150) };

interface PendingConfirmation extends ConfirmationRequest {
    resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
    const isPlayerModeActive = useIsPlayerModeActive();
    const sessionStatus = useSession().status;
    const [pendingConfirmation, setPendingConfirmation] = useState<PendingConfirmation | null>(null);
    const isDialogOpen = pendingConfirmation !== null && !isPlayerModeActive;

    // Either change removes the screen that made the request.
    useLayoutEffect(() => () => setPendingConfirmation(null), [isPlayerModeActive, sessionStatus]);
    // A request that is replaced or removed without an answer is declined.
    useEffect(() => () => pendingConfirmation?.resolve(false), [pendingConfirmation]);

    const requestConfirmation = useCallback<RequestConfirmation>((request) => {
        Keyboard.dismiss();
        return new Promise((resolve) => setPendingConfirmation({ ...request, resolve }));
    }, []);

    function handleAnswer(isConfirmed: boolean): void {
        pendingConfirmation?.resolve(isConfirmed);
        setPendingConfirmation(null);
    }

    return (
        <ConfirmationContext value={requestConfirmation}>
            <View aria-hidden={isDialogOpen} collapsable={false} className="flex-1">
                {children}
            </View>
            {isDialogOpen && <ConfirmationDialog request={pendingConfirmation} onAnswer={handleAnswer} />}
            <PortalHost />
        </ConfirmationContext>
    );
}

interface ConfirmationDialogProps {
    request: ConfirmationRequest;
    onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({ request, onAnswer }: ConfirmationDialogProps): ReactElement {
    const { t } = useTranslation();
    const { height } = useWindowDimensions();
    useOverlayRegistration(true);
    return (
        <Dialog isOpen onOpenChange={() => onAnswer(false)}>
            <Dialog.Portal disableFullWindowOverlay>
                {/* The second tap of a double tap lands on the overlay, so only the buttons answer. */}
                <Dialog.Overlay
                    isCloseOnPress={false}
                    tabIndex={-1}
                    accessible={false}
                    importantForAccessibility="no"
                />
                <Dialog.Content
                    isSwipeable={false}
                    animation={CONTENT_ANIMATION}
                    aria-label={request.title}
                    aria-labelledby={undefined}
                    onAccessibilityEscape={() => onAnswer(false)}
                    className="w-full max-w-sm self-center short:max-w-lg"
                    style={{ maxHeight: height * 0.85 }}
                >
                    <ScrollView contentContainerClassName="gap-2" alwaysBounceVertical={false}>
                        <Text variant="title">{request.title}</Text>
                        <Dialog.Description>{request.message}</Dialog.Description>
                    </ScrollView>
                    <View className="gap-1 pt-5 short:flex-row-reverse short:items-center short:gap-3 short:pt-3">
                        <Button
                            variant={request.isDestructive ? 'danger' : 'primary'}
                            label={request.confirmLabel}
                            onPress={() => onAnswer(true)}
                            className="short:min-w-40"
                        />
                        <Button
                            variant="ghost"
                            size="small"
                            label={request.cancelLabel ?? t('common.cancel')}
                            onPress={() => onAnswer(false)}
                        />
                    </View>
                </Dialog.Content>
            </Dialog.Portal>
        </Dialog>
    );
}
