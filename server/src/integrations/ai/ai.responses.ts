import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';

import { AiError } from './ai.errors.js';
import type { AudioFile } from './ai.types.js';

const chatChoiceSchema = z.object({
    finish_reason: z.string().nullish(),
    message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});

export const chatResponseSchema = z.object({ choices: z.tuple([chatChoiceSchema], z.unknown()) });

export const imageResponseSchema = z.object({
    data: z.tuple([z.object({ b64_json: z.string() })], z.unknown()),
});

export const transcriptionResponseSchema = z.object({ text: z.string() });

export function readChatContent(response: z.infer<typeof chatResponseSchema>): string {
    const [{ finish_reason: finishReason, message }] = response.choices;
    if (message.refusal || finishReason === 'content_filter') {
        throw new AiError('refusal', 'The chat model refused the request');
    }
    if (finishReason !== 'stop') {
        throw new AiError(
            'invalid_response',
            `Expected finish_reason stop, received ${String(finishReason)}`,
        );
    }
    return message.content ?? '';
}

export async function readImage(response: z.infer<typeof imageResponseSchema>): Promise<Buffer> {
    const bytes = Buffer.from(response.data[0].b64_json, 'base64');
    const fileType = await fileTypeFromBuffer(bytes);
    if (!fileType?.mime.startsWith('image/')) {
        throw new AiError('invalid_response', 'data[0].b64_json is not an image');
    }
    return bytes;
}

export async function readAudio(body: ArrayBuffer): Promise<AudioFile> {
    const fileType = await fileTypeFromBuffer(body);
    if (!fileType?.mime.startsWith('audio/')) {
        throw new AiError('invalid_response', 'The speech response body is not audio');
    }
    return { bytes: Buffer.from(body), extension: fileType.ext, contentType: fileType.mime };
}

/** Validates model output against `schema`. Invalid JSON is reported as a validation issue too. */
export function parseModelOutput<Output>(
    content: string,
    schema: z.ZodType<Output>,
): z.ZodSafeParseResult<Output> {
    const jsonSchema = z.string().transform((text, context): unknown => {
        try {
            return JSON.parse(text);
        } catch {
            context.addIssue({ code: 'custom', message: 'The reply is not one complete JSON object' });
            return z.NEVER;
        }
    });
    return jsonSchema.pipe(schema).safeParse(content);
}
