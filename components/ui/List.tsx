import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Stacks its children with a separator between each two. */
export function List({ children }: PropsWithChildren): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View>
            {rows.map((row, index) => (
                <View key={row.key} className={index > 0 ? 'border-t border-border' : undefined}>
                    {row}
                </View>
            ))}
        </View>
    );
}
