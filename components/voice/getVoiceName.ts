import type { TFunction } from 'i18next';

import type { Voice } from '@/domain/records';

/** A cloned voice is always shown as the creator's own, whatever name it was stored with. */
export function getVoiceName(voice: Voice | undefined, t: TFunction): string | undefined {
    return voice?.kind === 'cloned' ? t('voicePicker.ownVoice') : voice?.name;
}
