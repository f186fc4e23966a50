import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

interface MessageProps {
    icon: LucideIcon;
    title: string;
    description: string;
    headingTag?: 'h1' | 'h2';
    action?: { label: string; href: string };
}

/** An empty state or an error that takes the whole content area. */
export function Message({
    icon: Icon,
    title,
    description,
    headingTag: Heading = 'h1',
    action,
}: MessageProps): ReactElement {
    return (
        <div className="message stack">
            <div className="message-icon" data-tone="info">
                <Icon size={56} strokeWidth={1.5} />
            </div>
            <Heading>{title}</Heading>
            <p className="muted">{description}</p>
            {action && (
                <a className="button" href={action.href}>
                    {action.label}
                </a>
            )}
        </div>
    );
}
