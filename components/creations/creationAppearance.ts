import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';

import type { Tone } from '@/components/ui/theme';
import type { Creation } from '@/domain/records';

export const TYPE_APPEARANCES: Record<Creation['type'], { icon: LucideIcon; tone: Tone }> = {
    story: { icon: BookOpen, tone: 'story' },
    routine: { icon: ListChecks, tone: 'success' },
};

export const STATUS_TONES: Record<Creation['status'], Tone> = {
    drafting: 'muted',
    generating: 'accent',
    ready_for_review: 'warning',
    approved: 'success',
    failed: 'danger',
};
