import type { Logger } from 'pino';

import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { AccountEventListener } from './db/eventListener.js';
import type { AiClient } from './integrations/ai/ai.types.js';
import type { PurchaseVerifier } from './integrations/billing/purchaseVerifier.js';
import type { Mailer } from './integrations/mail/mailer.js';
import type { MediaStorage } from './integrations/storage/mediaStorage.js';
import type { TokenKey } from './modules/auth/tokens.js';

export interface Dependencies {
    config: Config;
    logger: Logger;
    db: Database;
    eventListener: AccountEventListener;
    tokenKey: TokenKey;
    mediaStorage: MediaStorage;
    ai: AiClient;
    mailer: Mailer;
    purchaseVerifier: PurchaseVerifier;
}
