import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from './Card';
import { List } from './List';

export function ListCard({ children }: PropsWithChildren): ReactElement {
    return (
        <Card className="py-0.5">
            <List>{children}</List>
        </Card>
    );
}
