import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useBottomSheetAwareHandlers } from 'heroui-native/hooks';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View, type FocusEvent, type LayoutChangeEvent } from 'react-native';

/** Space kept between the focused field and the keyboard: a line of error text. */
const FIELD_KEYBOARD_OFFSET = 36;

/** The scrolling content of a sheet. It keeps the focused field above the keyboard. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
    const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
    const contentRef = useRef<View>(null);
    const focusedFieldRef = useRef<FocusEvent['target']>(null);
    const { onFocus: reportFocusToSheet } = useBottomSheetAwareHandlers();

    // Focus events bubble. The sheet ignores the keyboard until it is told that one of its fields has focus.
    function handleFocus(event: FocusEvent): void {
        focusedFieldRef.current = event.target;
        reportFocusToSheet(event);
    }

    function handleBlur(): void {
        focusedFieldRef.current = null;
    }

    // A sheet that does not fit above the keyboard shrinks, which can hide the field.
    function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        if (!contentRef.current) return;
        focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
            const scrollOffset = top + height + FIELD_KEYBOARD_OFFSET - layout.height;
            if (scrollOffset > 0) scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
        });
    }

    return (
        <BottomSheetScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={revealFocusedField}
        >
            <View ref={contentRef} collapsable={false} onFocus={handleFocus} onBlur={handleBlur}>
                {children}
            </View>
        </BottomSheetScrollView>
    );
}
