import {
    createErrorResponse,
    type MemoryRequest,
    type PathParams,
    type RouteHandler,
    type RouteHandlers,
} from '@/dev/memoryServer/http';
import type { RecordStore } from '@/dev/memoryServer/recordStore';
import type { ApiSchemas, Share } from '@/domain/records';
import { applyWrite } from '@/domain/writes/applyWrites';
import { writeSchema, type Write } from '@/domain/writes/writeSchema';

/** Stores each write with the app's own `applyWrite`, so that no rule has a second implementation here. */
export function createWriteRoutes(store: RecordStore): RouteHandlers {
    function storeWrite(
        type: Write['type'],
        getFields?: (params: PathParams, body: MemoryRequest['body']) => object,
    ): RouteHandler {
        return ({ body }, params) => {
            const write = writeSchema.safeParse({ type, body, ...params, ...getFields?.(params, body) });
            if (!write.success) {
                return createErrorResponse(400, 'validation_failed');
            }
            store.setData(applyWrite(store.getData(), write.data, new Date().toISOString()));
            return { status: 200 };
        };
    }

    function locatePage({ id: pageId }: PathParams): object {
        const page = Object.values(store.getData().creations)
            .flatMap(({ pages }) => pages)
            .find(({ id }) => id === pageId);
        return { pageId, creationId: page?.creationId, restoredImageKey: page?.previousImageKey };
    }

    function locateActivity({ id: activityId }: PathParams): object {
        const planDay = Object.values(store.getData().planDays).find(({ activities }) =>
            activities.some(({ id }) => id === activityId),
        );
        return { activityId, profileId: planDay?.profileId, date: planDay?.date };
    }

    const locateCreation = ({ id }: PathParams): object => ({ creationId: id });

    return {
        'PATCH /account': storeWrite('updateAccount'),
        'PUT /profiles/{id}': storeWrite('saveProfile', ({ id }) => ({ profileId: id })),
        'DELETE /profiles/{id}': storeWrite('deleteProfile', ({ id }) => ({ profileId: id })),
        'PUT /world-items/{id}': storeWrite('saveWorldItem', ({ id }) => ({ worldItemId: id })),
        'DELETE /world-items/{id}': storeWrite('deleteWorldItem', ({ id }) => ({ worldItemId: id })),
        'POST /chat': storeWrite('sendChatMessage', (_params, { creationId }) => ({ creationId })),
        'POST /creations/{id}/reply': storeWrite('retryReply', locateCreation),
        'PUT /creations/{id}': storeWrite('saveCreation', locateCreation),
        'DELETE /creations/{id}': storeWrite('deleteCreation', locateCreation),
        'POST /creations/{id}/generate': storeWrite('generateCreation', locateCreation),
        'POST /creations/{id}/approve': storeWrite('approveCreation', locateCreation),
        'POST /pages/{id}/image': storeWrite('requestPageImage', locatePage),
        'PUT /pages/{id}/photo': storeWrite('setPagePhoto', locatePage),
        'PUT /pages/{id}/video': storeWrite('setPageVideo', locatePage),
        'POST /pages/{id}/image/undo': storeWrite('undoPageImage', locatePage),
        'PUT /activities/{id}': storeWrite('saveActivity', ({ id }, body) => ({
            ...body,
            activityId: id,
            content: body,
        })),
        'DELETE /activities/{id}': storeWrite('deleteActivity', locateActivity),
        'PUT /activities/{id}/completion': storeWrite('setActivityCompletion', locateActivity),
        'PUT /activities/{id}/choice': storeWrite('setActivityChoice', locateActivity),
        'PUT /profiles/{id}/plan-days/{date}/order': storeWrite('reorderActivities', ({ id }) => ({
            profileId: id,
        })),
        'POST /profiles/{id}/plan-days/{date}/reset': storeWrite('resetPlanDay', ({ id }) => ({
            profileId: id,
        })),
        'POST /profiles/{id}/plan-days/{date}/activities': storeWrite('addActivities', ({ id }) => ({
            profileId: id,
        })),
        'POST /voices/{id}/apply': storeWrite('applyVoice', ({ id }) => ({ voiceId: id })),
        'DELETE /voices/{id}': storeWrite('deleteVoice', ({ id }) => ({ voiceId: id })),
        'POST /reports': storeWrite('createReport'),
    };
}

/** The routes whose result the app does not predict. */
export function createResourceRoutes(store: RecordStore): RouteHandlers {
    const serveFile: RouteHandler = () => ({ status: 200 });

    return {
        'GET /sync': ({ query }) => ({ status: 200, body: store.getChanges(query.since) }),
        'POST /media': ({ body }) => ({ status: 201, body: { key: body.key ?? crypto.randomUUID() } }),
        'GET /media/{key}': serveFile,
        'GET /voices/{id}/sample': serveFile,
        'GET /creations/{id}/pdf': serveFile,
        'GET /profiles/{id}/plan-days/{date}/pdf': serveFile,
        'GET /shared/{token}/media/{key}': serveFile,
        'GET /shared/{token}/pdf': serveFile,
        'POST /creations/{id}/duplicate': ({ body }, params) => {
            const source = store.getData().creations[String(params.id)];
            if (!source) {
                return createErrorResponse(404, 'not_found');
            }
            const id = String(body.id);
            const pages = source.pages.map((page) => ({ ...page, id: crypto.randomUUID(), creationId: id }));
            store.putRecords({
                creations: [
                    {
                        ...source,
                        id,
                        pages,
                        status: 'ready_for_review',
                        approvedContent: null,
                        countsAgainstQuota: false,
                    },
                ],
            });
            return { status: 201 };
        },
        'POST /voices': ({ body }) => {
            const voice = { id: String(body.id), name: String(body.name), ownerId: store.getUser().id };
            store.putRecords({ voices: [{ ...voice, kind: 'cloned', state: 'processing' }] });
            return { status: 202 };
        },
        'POST /shares': ({ body }) => {
            const token = crypto.randomUUID();
            const share: Share = {
                id: String(body.id),
                creationId: String(body.creationId),
                token,
                url: `https://dayleaf.test/s/${token}`,
                revoked: false,
                createdAt: new Date().toISOString(),
            };
            store.putRecords({ shares: [share] });
            return { status: 201, body: share };
        },
        'DELETE /shares/{id}': (_request, { id }) => {
            const share = store.getData().shares[String(id)];
            store.putRecords({ shares: share ? [{ ...share, revoked: true }] : [] });
            return { status: 204 };
        },
        'GET /shared/{token}': (_request, { token }) => {
            const { shares, creations } = store.getData();
            const share = Object.values(shares).find(
                (candidate) => candidate.token === token && !candidate.revoked,
            );
            const creation = share && creations[share.creationId];
            if (!creation?.approvedContent) {
                return createErrorResponse(410, 'share_revoked');
            }
            const body: ApiSchemas['SharedContent'] = { type: creation.type, ...creation.approvedContent };
            return { status: 200, body };
        },
    };
}
