import type { Creation, Tier, User } from '@/domain/records';
import limits from '@/generated/limits.json';

export function hasNarration(tier: Tier): boolean {
    return tier !== 'free';
}

export function hasVoiceCloning(tier: Tier): boolean {
    return tier === 'voice';
}

/** Returns null on a paid tier, which has no quota. */
export function getFreeCreationsLeft(user: User): number | null {
    return user.tier === 'free' ? Math.max(0, limits.freeCreationCount - user.freeCreationsUsed) : null;
}

/** True when the next image request for `creation` uses one of the free creations. */
export function willUseFreeCreation(user: User, creation: Creation): boolean {
    return user.tier === 'free' && !creation.countsAgainstQuota;
}

/** True for a duplicate or conflict copy, whose first image request uses a free creation. */
export function isUncountedCopy(user: User, creation: Creation): boolean {
    return creation.status !== 'drafting' && willUseFreeCreation(user, creation);
}

export function canGenerateImages(user: User, creation: Creation): boolean {
    return !willUseFreeCreation(user, creation) || getFreeCreationsLeft(user) !== 0;
}
