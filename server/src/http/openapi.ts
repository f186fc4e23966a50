import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

type RequestDescription = NonNullable<RouteConfig['request']>;

/** The object that a route passes to `validate()`. */
interface RouteInput {
    params?: z.ZodObject;
    query?: z.ZodObject;
    body?: z.ZodType;
}

const binarySchema = z.string().meta({ format: 'binary' });

export function describeRequest({ params, query, body }: RouteInput): RequestDescription {
    return {
        params,
        query,
        body: body && { required: true, content: { 'application/json': { schema: body } } },
    };
}

/** Describes a multipart body with the text fields of `fieldsSchema` and one `file` part. */
export function describeUploadRequest(fieldsSchema: z.ZodObject = z.object({})): RequestDescription {
    const schema = fieldsSchema.extend({ file: binarySchema });
    return { body: { required: true, content: { 'multipart/form-data': { schema } } } };
}

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
    return { description, content: { 'application/json': { schema } } };
}

export function describeBinaryResponse(description: string, contentType: string): ResponseConfig {
    return { description, content: { [contentType]: { schema: binarySchema } } };
}
