import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { CreationStatus } from '@/domain/records';

export const STATUS_ICONS: Record<CreationStatus, LucideIcon> = {
    drafting: MessageCircle,
    generating: Brush,
    ready_for_review: Eye,
    approved: CircleCheck,
    failed: CircleAlert,
};
