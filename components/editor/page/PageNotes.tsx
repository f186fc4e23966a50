import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Page } from '@/domain/records';

/** A page's writing hints and, while it is a draft without a picture, its scene. */
export function PageNotes({ page, isDraft }: { page: Page; isDraft: boolean }): ReactElement {
    const { t } = useTranslation();
    // The server computes the hints, so they can be older than the text.
    const hints = page.hints.filter(({ excerpt }) => page.text.includes(excerpt));
    return (
        <>
            {isDraft && <Note icon={ImageIcon} text={page.sceneDescription} />}
            {hints.map(({ code, excerpt }) => (
                <Note key={code} icon={Lightbulb} text={t(`editor.hints.${code}`, { excerpt })} />
            ))}
        </>
    );
}

function Note({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
    return (
        <View className="flex-row items-center gap-2 rounded-xl bg-background px-3 py-2">
            <Icon icon={icon} color="muted" size={16} />
            <Text variant="caption" className="flex-1">
                {text}
            </Text>
        </View>
    );
}
