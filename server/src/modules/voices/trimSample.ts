import {
    ALL_FORMATS,
    BufferSource,
    BufferTarget,
    Conversion,
    Input,
    Mp3OutputFormat,
    Mp4OutputFormat,
    OggOutputFormat,
    Output,
    type OutputFormat,
    WavOutputFormat,
    WebMOutputFormat,
} from 'mediabunny';

import type { ProcessedMedia } from '../media/processedMedia.js';
import { processMedia } from '../media/processMedia.js';

// Cloning services reject samples over 30 seconds, and the app records up to 45.
const MAX_SAMPLE_SECONDS = 29;

const outputFormatByContentType = new Map<string, OutputFormat>([
    ['audio/mp4', new Mp4OutputFormat()],
    ['audio/webm', new WebMOutputFormat()],
    ['audio/wav', new WavOutputFormat()],
    ['audio/ogg', new OggOutputFormat()],
    ['audio/mpeg', new Mp3OutputFormat()],
]);

/** Returns the start of a recording in the same container format, without metadata tags. */
export async function trimSample(bytes: Buffer, contentType: string): Promise<ProcessedMedia> {
    const format = outputFormatByContentType.get(contentType);
    if (!format) {
        throw new TypeError(`Unsupported contentType: ${contentType}`);
    }
    const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
    const output = new Output({ format, target: new BufferTarget() });
    try {
        const conversion = await Conversion.init({
            input,
            output,
            trim: { end: MAX_SAMPLE_SECONDS },
            // Encoder delay gives the first packet a negative timestamp, and Node has no encoder to re-encode it.
            copy: { shiftTolerance: Infinity },
            tags: {},
            showWarnings: false,
        });
        await conversion.execute();
    } finally {
        input.dispose();
    }
    return processMedia(Buffer.from(output.target.buffer ?? new ArrayBuffer(0)));
}
