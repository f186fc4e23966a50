interface Identified {
    id: string;
}

export function moveItem<Item extends Identified>(
    items: Item[],
    itemId: string,
    targetIndex: number,
): Item[] {
    const movedItems = items.filter(({ id }) => id === itemId);
    const otherItems = items.filter(({ id }) => id !== itemId);
    return [...otherItems.slice(0, targetIndex), ...movedItems, ...otherItems.slice(targetIndex)];
}

/** Items that are missing from `itemIds`, such as one that another device added, are kept at the end. */
export function reorderItems<Item extends Identified>(items: Item[], itemIds: string[]): Item[] {
    return [
        ...itemIds.flatMap((itemId) => items.filter(({ id }) => id === itemId)),
        ...items.filter(({ id }) => !itemIds.includes(id)),
    ];
}
