import {
    BottomSheetBackdrop,
    BottomSheetModal,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { ScreenColumn } from '../Screen';
import { Text } from '../Text';
import { useThemeColor } from '../theme';
import { SheetScrollView } from './SheetScrollView';
import { useSheetPresentation } from './useSheetPresentation';

const ANIMATION_CONFIG = { duration: 220 };
const MAX_CONTENT_WIDTH = 560;

export interface SheetProps {
    isOpen: boolean;
    onClose: () => unknown;
}

interface SheetContentProps extends PropsWithChildren {
    title: string;
    /** Replaces the title text; `title` still names the sheet for screen readers. */
    header?: ReactNode;
    /** False keeps a swipe or a backdrop tap from closing the sheet, for example over unsaved text. */
    isDismissible?: boolean;
}

export function Sheet({
    isOpen,
    onClose,
    title,
    header,
    isDismissible = true,
    children,
}: SheetProps & SheetContentProps): ReactElement {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const safeWidth = width - insets.left - insets.right;
    const presentationProps = useSheetPresentation(isOpen, onClose);

    return (
        <BottomSheetModal
            {...presentationProps}
            // The default groups the whole sheet into one VoiceOver element.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            stackBehavior="push"
            style={{ marginHorizontal: Math.max(0, (safeWidth - MAX_CONTENT_WIDTH) / 2) }}
            topInset={insets.top + 8}
            // After a rotation the library ignores a move to position 0, which would leave a
            // full-height sheet off the screen. This keeps the position above 0.
            maxDynamicContentSize={height - insets.top - 12}
            keyboardBehavior="interactive"
            keyboardBlurBehavior="restore"
            // An edge-to-edge window is not resized for the keyboard, whatever its manifest says.
            android_keyboardInputMode="adjustPan"
            animationConfigs={ANIMATION_CONFIG}
            enableOverDrag={false}
            enablePanDownToClose={isDismissible}
            backdropComponent={isDismissible ? Backdrop : StaticBackdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
        >
            <SheetScrollView>
                <View
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={onClose}
                    style={{
                        paddingBottom: insets.bottom,
                        paddingLeft: insets.left,
                        paddingRight: insets.right,
                        // A double tap would run an action again while the sheet closes.
                        pointerEvents: isOpen ? 'auto' : 'none',
                    }}
                >
                    <ScreenColumn className="gap-3 pb-4">
                        <View className="flex-row items-center gap-2">
                            <View className="flex-1">{header ?? <Text variant="title">{title}</Text>}</View>
                            <IconButton
                                icon={X}
                                color="muted"
                                accessibilityLabel={t('common.close')}
                                onPress={onClose}
                                className="-mr-3 self-start"
                            />
                        </View>
                        {children}
                    </ScreenColumn>
                </View>
            </SheetScrollView>
        </BottomSheetModal>
    );
}

function Backdrop({
    style,
    ...backdropProps
}: BottomSheetBackdropProps & { pressBehavior?: 'none' }): ReactElement {
    const backgroundColor = useThemeColor('backdrop');
    return (
        <BottomSheetBackdrop
            {...backdropProps}
            accessible={false}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={1}
            style={[style, { backgroundColor }]}
        />
    );
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
    return <Backdrop {...props} pressBehavior="none" />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
    return <View style={style} className="pointer-events-none rounded-t-4xl bg-surface" />;
}

function Handle(): ReactElement {
    return (
        <View className="items-center pt-2.5 pb-1.5">
            <View className="h-1.25 w-10 rounded-full bg-border" />
        </View>
    );
}
