import type { MemoryServer } from '@/dev/memoryServer/createMemoryServer';
import type { Tier } from '@/domain/records';

/** Makes `server` answer every purchase with an account on `tier`. */
export function acceptPurchases(server: MemoryServer, tier: Tier): void {
    server.setHandler('POST /billing/purchases', () => {
        const user = { ...server.getUser(), tier };
        server.putRecords({ user });
        return { status: 200, body: user };
    });
}
