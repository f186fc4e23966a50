import { sortVoices } from '@/domain/account/voiceOrder';
import type { Voice } from '@/domain/records';
import { useAccountData } from '@/hooks/useAccountData';

/** Returns the stock voices in display order, then the cloned ones. */
export function useVoices(): Voice[] {
    return useAccountData(({ voices }) => sortVoices(Object.values(voices)));
}
