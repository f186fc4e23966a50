import type { Config } from '../../config.js';
import type { ShareRow } from '../../db/schema/index.js';
import type { Share } from './shares.schemas.js';

export function serializeShare(
    { id, creationId, token, revoked, createdAt }: ShareRow,
    config: Config,
): Share {
    return {
        id,
        creationId,
        token,
        url: `${config.PUBLIC_URL}/s/${token}`,
        revoked,
        createdAt: createdAt.toISOString(),
    };
}
