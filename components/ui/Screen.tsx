import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
    KeyboardAwareScrollView,
    KeyboardStickyView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Space kept between the caret and the keyboard: a `ScreenFooter` and a line of error text. */
const CARET_KEYBOARD_OFFSET = 136;

type LayoutProps = PropsWithChildren<{ className?: string }>;

/** The root of a screen: the background and the top and side safe areas. */
export function Screen({ children, className }: LayoutProps): ReactElement {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View
            testID="screen"
            className={cn('flex-1 bg-background', className)}
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            {children}
        </View>
    );
}

/** The screen margin, and a readable width on tablets. */
export function ScreenColumn({ children, className }: LayoutProps): ReactElement {
    return <View className={cn('w-full max-w-2xl self-center px-5', className)}>{children}</View>;
}

interface ScreenScrollViewProps extends LayoutProps, Pick<ScrollViewProps, 'refreshControl'> {
    /** Set it when neither a `ScreenFooter` nor the tab bar is below the scroll view. */
    hasBottomInset?: boolean;
    ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
    children,
    className,
    hasBottomInset = false,
    ...scrollProps
}: ScreenScrollViewProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            bottomOffset={CARET_KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={[styles.content, hasBottomInset && { paddingBottom: bottom }]}
            {...scrollProps}
        >
            <ScreenColumn className={cn('grow gap-4 pt-1 pb-5', className)}>{children}</ScreenColumn>
        </KeyboardAwareScrollView>
    );
}

interface ScreenFooterProps extends LayoutProps {
    /** Draws the footer as a bar with a top border. */
    isRaised?: boolean;
}

/** The screen's main actions. They stay above the home indicator and the keyboard. */
export function ScreenFooter({ children, className, isRaised = false }: ScreenFooterProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardStickyView offset={{ opened: bottom }}>
            <View
                testID="screen-footer"
                className={isRaised ? 'border-t border-border bg-surface' : 'bg-background'}
                style={{ paddingBottom: bottom }}
            >
                <ScreenColumn className={cn('gap-3 py-3', className)}>{children}</ScreenColumn>
            </View>
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flex: 1 },
    content: { flexGrow: 1 },
});
