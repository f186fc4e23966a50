import type { ComponentProps, ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { Text } from './Text';

/** Text that screen readers say when it appears or changes. React Native's `Text` ignores `aria-live`. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
    useAnnouncement(props.children);
    return <Text accessibilityLiveRegion="polite" {...props} />;
}
