import { StyleSheet, Text, View } from '@react-pdf/renderer';
import type { ReactElement } from 'react';

import { colors, PAGE_MARGIN } from './theme.js';

const styles = StyleSheet.create({
    footer: {
        position: 'absolute',
        bottom: 24,
        left: PAGE_MARGIN,
        right: PAGE_MARGIN,
        flexDirection: 'row',
        justifyContent: 'space-between',
        fontSize: 10,
        color: colors.muted,
    },
});

export function PageFooter({ children }: { children?: ReactElement }): ReactElement {
    return (
        <View style={styles.footer} fixed>
            <Text>Made with Dayleaf</Text>
            {children}
        </View>
    );
}
