import { Children, isValidElement, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_COLUMN_COUNT = 2;
/** At exactly 100, Yoga's rounding errors can wrap the last tile of a row. */
const ROW_WIDTH_PERCENT = 99.9;

/** Lays its children out in equal columns, as many as fit `minTileWidth` at the user's text size. */
export function TileGrid({
    minTileWidth,
    children,
}: PropsWithChildren<{ minTileWidth: number }>): ReactElement {
    const { width: windowWidth, fontScale } = useWindowDimensions();
    const [gridWidth, setGridWidth] = useState(windowWidth);
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / (minTileWidth * fontScale)));
    const tiles = Children.toArray(children).filter(isValidElement);
    return (
        <View
            className="-mx-1.25 flex-row flex-wrap gap-y-3"
            onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        >
            {tiles.map((tile) => (
                <View
                    key={tile.key}
                    className="px-1.25"
                    style={{ width: `${ROW_WIDTH_PERCENT / columnCount}%` }}
                >
                    {tile}
                </View>
            ))}
        </View>
    );
}
