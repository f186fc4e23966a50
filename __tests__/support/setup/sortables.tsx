import { Fragment, type ReactNode } from 'react';

interface GridProps {
    data: { id: string }[];
    renderItem: (info: { item: { id: string }; index: number }) => ReactNode;
}

function Grid({ data, renderItem }: GridProps): ReactNode {
    return data.map((item, index) => <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>);
}

export default { Grid, Handle: Fragment };
