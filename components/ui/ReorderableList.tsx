import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from './Icon';

interface ReorderableListProps<Item> {
    items: Item[];
    /** Renders one row, which contains a `DragHandle`. */
    renderItem: (info: { item: Item; index: number }) => ReactElement;
    onReorder: (items: Item[]) => unknown;
    /** The enclosing `ScreenScrollView`, which scrolls when a row is dragged to its edge. */
    scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

export function ReorderableList<Item extends { id: string }>({
    items,
    renderItem,
    onReorder,
    scrollViewRef,
}: ReorderableListProps<Item>): ReactElement {
    return (
        <Sortable.Grid
            customHandle
            data={items}
            renderItem={renderItem}
            rowGap={12}
            overDrag="vertical"
            activeItemScale={1.02}
            dragActivationDelay={0}
            // The default of 5 cancels a drag that starts moving at once.
            dragActivationFailOffset={48}
            enableActiveItemSnap={false}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollViewRef}
            onDragEnd={({ data, fromIndex, toIndex }) => {
                if (fromIndex !== toIndex) onReorder(data);
            }}
        />
    );
}

/** Hidden from screen readers, whose users reorder with the row's Move up and Move down actions. */
export function DragHandle(): ReactElement {
    return (
        <Sortable.Handle>
            <View aria-hidden testID="drag-handle" className="size-12 items-center justify-center">
                <Icon icon={GripVertical} color="muted" />
            </View>
        </Sortable.Handle>
    );
}
