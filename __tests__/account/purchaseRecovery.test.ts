import { acceptPurchases } from '@/__tests__/support/acceptPurchases';
import { flushPromises } from '@/__tests__/support/launchServices';
import { startApp, type DataApp } from '@/__tests__/support/startApp';

async function startStoreApp(): Promise<DataApp> {
    const app = await startApp();
    acceptPurchases(app.server, 'standard');
    return app;
}

function purchaseStandard(app: DataApp): Promise<string> {
    return app.services.billing.purchaseTier(app.server.getUser(), 'standard');
}

describe('a paid purchase', () => {
    it('is finished once the server has recorded it', async () => {
        const app = await startStoreApp();

        await purchaseStandard(app);

        expect(await app.phone.billing.currentEntitlement()).toMatchObject({ isFinished: true });
    });

    it.each(['network', 'unavailable'] as const)('stays unfinished after the fault %s', async (fault) => {
        const app = await startStoreApp();
        app.server.failNextRequest('POST /billing/purchases', fault);

        await purchaseStandard(app);

        expect(await app.phone.billing.currentEntitlement()).toMatchObject({ isFinished: false });
    });

    it('is sent again at the next launch when the server missed it', async () => {
        const app = await startStoreApp();
        app.server.failNextRequest('POST /billing/purchases', 'network');
        await purchaseStandard(app);

        await app.restart();

        expect(app.getData().user?.tier).toBe('standard');
    });

    it('is sent again when the network returns', async () => {
        const app = await startStoreApp();
        await app.setOnline(false);
        await purchaseStandard(app);

        await app.setOnline(true);

        expect(app.getData().user?.tier).toBe('standard');
    });

    it('is not sent again once it is recorded', async () => {
        const app = await startStoreApp();
        await purchaseStandard(app);

        await app.restart();

        expect(app.server.getRequests('POST /billing/purchases')).toHaveLength(1);
    });

    it('is not sent for another account', async () => {
        const app = await startStoreApp();
        await app.phone.billing.purchase('standard', crypto.randomUUID());

        await app.restart();

        expect(app.server.getRequests('POST /billing/purchases')).toEqual([]);
    });
});

describe('a pending purchase', () => {
    it('sets the tier when the store approves it', async () => {
        const app = await startStoreApp();
        app.phone.billing.setMode('stay_pending');
        await purchaseStandard(app);

        app.phone.billing.approvePendingPurchase();
        await flushPromises();

        expect(app.getData().user?.tier).toBe('standard');
    });
});
