import type { ReactElement } from 'react';

import type { Creation } from '../../modules/creations/creations.schemas.js';

const BADGES = {
    drafting: { label: 'Draft', tone: 'info' },
    generating: { label: 'Drawing', tone: 'info' },
    ready_for_review: { label: 'Ready to review', tone: 'warning' },
    approved: { label: 'Approved', tone: 'success' },
    failed: { label: 'Couldn’t be drawn', tone: 'danger' },
    conflict_copy: { label: 'Kept as a copy', tone: 'warning' },
};

interface StatusBadgeProps {
    creation: Pick<Creation, 'status' | 'conflictSourceId'>;
}

export function StatusBadge({ creation }: StatusBadgeProps): ReactElement {
    const { label, tone } = BADGES[creation.conflictSourceId ? 'conflict_copy' : creation.status];
    return (
        <span className="badge" data-tone={tone}>
            {label}
        </span>
    );
}
