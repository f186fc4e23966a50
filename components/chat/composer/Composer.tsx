import { cn } from 'heroui-native/utils';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createTextSchema } from '@/components/ui/createTextSchema';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenColumn } from '@/components/ui/Screen';
import limits from '@/generated/limits.json';
import { useDictation } from '@/hooks/voice/useDictation';

import { DictationStatus } from './DictationStatus';
import { MessageField } from './MessageField';
import { RecordingBar } from './RecordingBar';

interface ComposerProps {
    placeholder: string;
    /** Resolves to whether the message was queued; otherwise the text stays in the field. */
    onSend: (text: string) => Promise<boolean>;
}

export function Composer({ placeholder, onSend }: ComposerProps): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const [isSending, setIsSending] = useState(false);
    const [isDictationStatusVisible, setIsDictationStatusVisible] = useState(false);
    const dictation = useDictation((transcript) =>
        setText((typedText) => `${typedText.trim()} ${transcript}`.trim()),
    );
    const { recorder } = dictation;

    const { data: message = '', error } = createTextSchema(t, limits.chatMessageMaxLength).safeParse(text);
    const canSend = message !== '' && !isSending;

    async function handleSend(): Promise<void> {
        setIsSending(true);
        setIsDictationStatusVisible(false);
        if (await onSend(message)) setText('');
        setIsSending(false);
    }

    function handleDictate(): void {
        setIsDictationStatusVisible(true);
        dictation.startDictation();
    }

    return (
        <ScreenColumn className="gap-2 py-2">
            {isDictationStatusVisible && <DictationStatus dictation={dictation} />}
            <FieldError message={error?.issues[0]?.message} />
            {recorder.status === 'recording' ? (
                <RecordingBar recorder={recorder} />
            ) : (
                <View className="flex-row items-end gap-2.5">
                    <MessageField
                        value={text}
                        onChangeText={setText}
                        placeholder={placeholder}
                        isInvalid={error !== undefined}
                        isDictationBusy={recorder.status === 'starting' || dictation.isTranscribing}
                        onDictate={handleDictate}
                    />
                    <IconButton
                        icon={ArrowUp}
                        color={canSend ? 'accent-foreground' : 'accent'}
                        accessibilityLabel={t('chat.composer.send')}
                        isDisabled={!canSend}
                        onPress={handleSend}
                        className={cn('size-13', canSend ? 'bg-accent' : 'bg-accent-soft opacity-100')}
                    />
                </View>
            )}
        </ScreenColumn>
    );
}
