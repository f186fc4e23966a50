import type { ApiSchemas } from '@/domain/records';
import type { paths } from '@/generated/api';

/** A method and a path of the OpenAPI file, such as `PUT /creations/{id}`. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

export interface MemoryRequest {
    method: string;
    path: string;
    query: Record<string, string>;
    /** Names are in lower case. */
    headers: Record<string, string>;
    /** The JSON body, or the fields of a multipart body. */
    body: Record<string, unknown>;
}

export interface MemoryResponse {
    status: number;
    body?: unknown;
}

export type PathParams = Record<string, string>;

export type RouteHandler = (request: MemoryRequest, params: PathParams) => MemoryResponse;

export type RouteHandlers = Partial<Record<Route, RouteHandler>>;

/** Returns the path parameters, or null when `request` is for another route. */
export function matchRoute(route: string, request: MemoryRequest): PathParams | null {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${request.method} ${request.path}`);
    return match && { ...match.groups };
}

export function createErrorResponse(status: number, code: ApiSchemas['ErrorCode']): MemoryResponse {
    return { status, body: { code, message: code } satisfies ApiSchemas['ErrorResponse'] };
}
