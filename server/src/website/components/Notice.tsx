import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
    tone: keyof typeof ICONS;
    children: ReactNode;
}

export function Notice({ tone, children }: NoticeProps): ReactElement {
    const Icon = ICONS[tone];
    return (
        <div className="notice" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
            <Icon />
            <p>{children}</p>
        </div>
    );
}
