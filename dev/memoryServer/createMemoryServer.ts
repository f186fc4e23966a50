import {
    createErrorResponse,
    matchRoute,
    type MemoryRequest,
    type MemoryResponse,
    type Route,
    type RouteHandler,
} from '@/dev/memoryServer/http';
import { createResourceRoutes, createWriteRoutes } from '@/dev/memoryServer/recordRoutes';
import { createRecordStore, type RecordStore } from '@/dev/memoryServer/recordStore';
import { createSessions, type SessionControls } from '@/dev/memoryServer/sessions';
import type { ApiSchemas, User } from '@/domain/records';
import { isPublicPath } from '@/services/apiClient';

/** `network` drops the request; `lost_response` handles it and drops the response; `unavailable` is a 503. */
export type Fault =
    'network' | 'lost_response' | 'unavailable' | { status: number; code: ApiSchemas['ErrorCode'] };

export interface MemoryServer extends RecordStore, SessionControls {
    /** Resolves with null when no response arrives. */
    handleRequest: (request: MemoryRequest) => Promise<MemoryResponse | null>;
    /** Returns the received requests, failed ones included, for one `route` or for all. */
    getRequests: (route?: Route) => MemoryRequest[];
    setHandler: (route: Route, handler: RouteHandler) => void;
    failNextRequest: (route: Route, fault: Fault) => void;
    /** Applies `fault` to every request; null ends the outage. */
    setOutage: (fault: Fault | null) => void;
    /** Handles requests for `route` and withholds their responses until the returned function is called. */
    holdResponses: (route: Route) => () => void;
}

/** The API of one account, in memory. It stores records and leaves every rule to the real server. */
export function createMemoryServer(user: User, password: string): MemoryServer {
    const store = createRecordStore(user);
    const sessions = createSessions(store, password);
    const handlers = { ...sessions.routes, ...createWriteRoutes(store), ...createResourceRoutes(store) };
    const requests: MemoryRequest[] = [];
    const responsesByIdempotencyKey = new Map<string, MemoryResponse>();
    const nextFaults: { route: Route; fault: Fault }[] = [];
    const holds: { route: Route; released: Promise<void> }[] = [];
    let outage: Fault | null = null;

    function routeRequest(request: MemoryRequest): MemoryResponse {
        for (const [route, handler] of Object.entries(handlers)) {
            const params = matchRoute(route, request);
            if (params) {
                return handler(request, params);
            }
        }
        return createErrorResponse(404, 'not_found');
    }

    function processRequest(request: MemoryRequest): MemoryResponse {
        const idempotencyKey = request.headers['idempotency-key'] ?? crypto.randomUUID();
        const rejection = isPublicPath(request.path) ? null : sessions.authenticate(request);
        const response = rejection ?? responsesByIdempotencyKey.get(idempotencyKey) ?? routeRequest(request);
        if (response.status < 300) {
            responsesByIdempotencyKey.set(idempotencyKey, response);
        }
        return response;
    }

    function applyFaults(request: MemoryRequest): MemoryResponse | null {
        const faultIndex = nextFaults.findIndex(({ route }) => matchRoute(route, request));
        const fault = faultIndex === -1 ? outage : nextFaults.splice(faultIndex, 1)[0]?.fault;
        switch (fault) {
            case 'network':
                return null;
            case 'lost_response':
                processRequest(request);
                return null;
            case 'unavailable':
                return createErrorResponse(503, 'service_unavailable');
            default:
                return fault ? createErrorResponse(fault.status, fault.code) : processRequest(request);
        }
    }

    return {
        ...store,
        ...sessions.controls,
        async handleRequest(request) {
            requests.push(request);
            const response = applyFaults(request);
            await Promise.all(
                holds.filter(({ route }) => matchRoute(route, request)).map(({ released }) => released),
            );
            return response;
        },
        getRequests: (route) =>
            requests.filter((request) => route === undefined || matchRoute(route, request)),
        setHandler(route, handler) {
            handlers[route] = handler;
        },
        failNextRequest(route, fault) {
            nextFaults.push({ route, fault });
        },
        setOutage(fault) {
            outage = fault;
        },
        holdResponses(route) {
            let release = (): void => undefined;
            holds.push({ route, released: new Promise((resolve) => (release = resolve)) });
            return release;
        },
    };
}
