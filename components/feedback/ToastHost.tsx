import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

/** Keeps a toast clear of the header's buttons. */
const HEADER_HEIGHT = 60;

interface ToastCardProps {
    icon: LucideIcon;
    tone: Tone;
    isVisible: boolean;
    text1?: string;
}

function ToastCard({ icon, tone, isVisible, text1: message }: ToastCardProps): ReactElement | null {
    useAnnouncement(isVisible ? message : undefined);
    if (!isVisible) return null;
    return (
        <View
            accessible
            role="alert"
            aria-live="polite"
            className="mx-5 max-w-[90%] flex-row items-center gap-3 rounded-2xl border border-border bg-surface p-2 pr-4 shadow-lg"
        >
            <IconTile icon={icon} tone={tone} />
            <Text className="shrink font-medium text-sm">{message}</Text>
        </View>
    );
}

const TOAST_CONFIG: ToastConfig = {
    success: (props) => <ToastCard icon={CircleCheck} tone="success" {...props} />,
    info: (props) => <ToastCard icon={Info} tone="accent" {...props} />,
    error: (props) => <ToastCard icon={CircleAlert} tone="danger" {...props} />,
};

export function ToastHost(): ReactElement {
    const { top } = useSafeAreaInsets();
    return <Toast config={TOAST_CONFIG} topOffset={top + HEADER_HEIGHT} />;
}
