import type { TestUser } from '../support/testUser.js';
import type { ExampleRequest } from './exampleRequests.js';

export function sendRequest(
    api: TestUser['api'],
    operationName: string,
    { params, query = {}, body, file }: ExampleRequest,
) {
    const [method, pathTemplate] = operationName.split(' ');
    const path = pathTemplate.replace(/{(\w+)}/g, (_match, name) =>
        encodeURIComponent(String(params?.[name]).toWellFormed()),
    );
    const request = api[method.toLowerCase() as 'get'](path).query(
        new URLSearchParams(query as Record<string, string>).toString(),
    );
    if (!file) {
        return request.send(body);
    }
    const fields = Object.entries(body ?? {}).map(([name, value]) => [name, String(value)]);
    return request.field(Object.fromEntries(fields)).attach('file', file, 'upload');
}
