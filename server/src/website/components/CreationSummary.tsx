import { BookOpen, ListChecks } from 'lucide-react';
import type { ReactElement } from 'react';

import type { CreationType } from '../../modules/creations/creations.schemas.js';

export const PAGE_LABELS: Record<CreationType, string> = { story: 'Page', routine: 'Step' };

interface CreationSummaryProps {
    type: CreationType;
    pageCount: number;
}

export function CreationSummary({ type, pageCount }: CreationSummaryProps): ReactElement {
    const unit = PAGE_LABELS[type].toLowerCase() + (pageCount === 1 ? '' : 's');
    const Icon = type === 'story' ? BookOpen : ListChecks;
    return (
        <span className="icon-label caption">
            <Icon size={16} className={`${type}-icon`} />
            {type === 'story' ? 'Story' : 'Routine'}
            {pageCount > 0 && ` · ${pageCount} ${unit}`}
        </span>
    );
}
