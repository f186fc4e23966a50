import { render, renderHook, type RenderHookResult } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { actAndSettle } from '@/__tests__/support/device';
import { buildApprovedCreation, buildCreation } from '@/__tests__/support/factories';
import { getMediaUri } from '@/__tests__/support/memoryStorage';
import { advanceTime, startApp, type DataApp } from '@/__tests__/support/startApp';
import type { Records } from '@/dev/memoryServer/recordStore';
import { useCreation } from '@/hooks/creations/useCreations';
import { useMediaUri } from '@/hooks/media/useMedia';
import { useToday } from '@/hooks/plan/useToday';
import { usePlayableContent } from '@/hooks/player/usePlayableContent';
import { useConflictNotices } from '@/hooks/sync/useConflictNotices';
import { useConnection, useFirstSyncStatus } from '@/hooks/sync/useSyncStatus';
import { ServicesContext } from '@/hooks/useServices';

function renderDataHook<Result>(app: DataApp, useHook: () => Result): RenderHookResult<Result, unknown> {
    const wrapper = ({ children }: PropsWithChildren): ReactElement => (
        <ServicesContext value={app.services}>{children}</ServicesContext>
    );
    return renderHook(useHook, { wrapper });
}

async function syncRecords(app: DataApp, records: Records): Promise<void> {
    app.server.putRecords(records);
    await actAndSettle(app.sync);
}

describe('useCreation', () => {
    it('renders only the edited one of 500 creations, once, from the save to the sync', async () => {
        const creations = Array.from({ length: 500 }, (_value, index) =>
            buildCreation({ id: `creation-${index}`, pages: [] }),
        );
        const app = await startApp({ creations });
        const recordRender = jest.fn();
        function Row({ creationId }: { creationId: string }): null {
            recordRender(useCreation(creationId)?.title);
            return null;
        }
        render(
            <ServicesContext value={app.services}>
                {creations.map(({ id }) => (
                    <Row key={id} creationId={id} />
                ))}
            </ServicesContext>,
        );
        recordRender.mockClear();
        await app.setOnline(false);

        await actAndSettle(() =>
            app.services.creationActions.saveCreation('creation-7', () => ({ title: 'Edited' })),
        );
        await actAndSettle(() => app.setOnline(true));

        expect(app.getQueue()).toEqual([]);
        expect(recordRender.mock.calls).toEqual([['Edited']]);
    });
});

describe('usePlayableContent', () => {
    const pages = [{ id: 'page-1', imageKey: 'image-1', audioKey: null }];
    const story = buildApprovedCreation({ pages });

    it.each<[string, Records]>([
        ['approved again', { creations: [buildApprovedCreation({ id: story.id })] }],
        ['deleted', { deletions: [{ recordType: 'creation', id: story.id }] }],
    ])('keeps the content and its files when the story is %s during playback', async (_name, records) => {
        const app = await startApp({ creations: [story] });
        const { result } = renderDataHook(app, () => usePlayableContent(story.id));

        await syncRecords(app, records);
        await advanceTime(60_000);
        await actAndSettle(app.sync);

        expect(result.current).toEqual(story.approvedContent);
        expect(app.phone.disk.fileNames).toContain('image-1');
    });

    it('adds narration that finishes during playback', async () => {
        const app = await startApp({ creations: [story] });
        const { result } = renderDataHook(app, () => usePlayableContent(story.id));

        await syncRecords(app, {
            creations: [
                buildApprovedCreation({ id: story.id, pages: [{ ...pages[0], audioKey: 'audio-1' }] }),
            ],
        });

        expect(result.current?.pages[0]?.audioKey).toBe('audio-1');
    });
});

describe('useMediaUri', () => {
    it('returns a picture that was missing offline once the network returns', async () => {
        const app = await startApp();
        await app.setOnline(false);
        const { result } = renderDataHook(app, () => useMediaUri('photo'));
        await actAndSettle();
        expect(result.current).toBeNull();

        await actAndSettle(() => app.setOnline(true));

        expect(result.current).toBe(getMediaUri('photo'));
    });
});

describe('useConflictNotices', () => {
    it('announces a conflict copy until it is dismissed', async () => {
        const copy = buildCreation({ conflictSourceId: 'original' });
        const app = await startApp({ creations: [copy, buildCreation({ id: 'original' })] });
        const { result } = renderDataHook(app, useConflictNotices);
        expect(result.current).toMatchObject([{ copy }]);

        await actAndSettle(result.current[0]?.dismiss);

        expect(result.current).toEqual([]);
    });
});

describe('sync status', () => {
    it('reports an unreachable server and a failed first sync', async () => {
        const app = await startApp();
        await app.services.auth.signOut();
        app.server.failNextRequest('GET /sync', 'unavailable');
        await app.signIn();

        const { result } = renderDataHook(app, () => [useConnection(), useFirstSyncStatus()]);

        expect(result.current).toEqual(['unreachable', 'failed']);
    });
});

describe('useToday', () => {
    it('changes at midnight', async () => {
        jest.setSystemTime(new Date(2027, 0, 11, 23, 59));
        const { result } = renderHook(useToday);

        await actAndSettle(() => jest.advanceTimersByTimeAsync(60_000));

        expect(result.current).toBe('2027-01-12');
    });
});
