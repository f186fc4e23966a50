import type { UserRow } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { Tier } from './account.schemas.js';

const TIER_RANKS: Record<Tier, number> = { free: 0, standard: 1, voice: 2 };

export function includesTier(tier: Tier, requiredTier: Tier): boolean {
    return TIER_RANKS[tier] >= TIER_RANKS[requiredTier];
}

export function requireTier({ tier }: Pick<UserRow, 'tier'>, requiredTier: Tier): void {
    if (!includesTier(tier, requiredTier)) {
        throw new ApiError('tier_required', `This requires the ${requiredTier} tier.`);
    }
}

export function requireAiConsent({ hasAiConsent }: Pick<UserRow, 'hasAiConsent'>): void {
    if (!hasAiConsent) {
        throw new ApiError('ai_consent_required', 'This requires consent to use the AI service.');
    }
}
