import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';

export function createHealthRouter({ db }: Dependencies): Router {
    return Router().get('/health', async (_request, response) => {
        try {
            await db.execute(sql`select 1`);
        } catch {
            throw new ApiError('service_unavailable', 'The database is unreachable.');
        }
        response.json({ status: 'ok' });
    });
}
