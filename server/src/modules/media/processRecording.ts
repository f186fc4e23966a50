import {
    BufferSource,
    BufferTarget,
    Conversion,
    Input,
    type InputFormat,
    MP3,
    MP4,
    Mp4OutputFormat,
    OGG,
    Output,
    QTFF,
    WAVE,
    WEBM,
    WebMOutputFormat,
} from 'mediabunny';

import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { createUnsupportedMediaError, type ProcessedMedia, requireFileSize } from './processedMedia.js';

// A camera that is told to stop at the limit writes a few more frames.
const DURATION_TOLERANCE_SECONDS = 0.5;

const audioTypeByFormat = new Map<InputFormat, Pick<ProcessedMedia, 'contentType' | 'extension'>>([
    [MP4, { contentType: 'audio/mp4', extension: 'm4a' }],
    [WEBM, { contentType: 'audio/webm', extension: 'webm' }],
    [WAVE, { contentType: 'audio/wav', extension: 'wav' }],
    [OGG, { contentType: 'audio/ogg', extension: 'ogg' }],
    [MP3, { contentType: 'audio/mpeg', extension: 'mp3' }],
]);

/** Tells audio from video by the tracks, because both use MP4 and WebM containers. */
export async function processRecording(bytes: Buffer): Promise<ProcessedMedia> {
    const input = new Input({
        source: new BufferSource(bytes),
        formats: [QTFF, ...audioTypeByFormat.keys()],
    });
    try {
        return (await input.getPrimaryVideoTrack())
            ? await processVideo(input, bytes)
            : await processAudio(input, bytes);
    } finally {
        input.dispose();
    }
}

async function processAudio(input: Input, bytes: Buffer): Promise<ProcessedMedia> {
    requireFileSize(bytes, 'audio');
    const audioType = audioTypeByFormat.get(await input.getFormat());
    if (!audioType || !(await input.getPrimaryAudioTrack())) {
        throw createUnsupportedMediaError();
    }
    return { kind: 'audio', bytes, ...audioType, durationSeconds: await input.computeDuration() };
}

/** Copies the tracks into a new container without the metadata tags, which hold the location. */
async function processVideo(input: Input, sourceBytes: Buffer): Promise<ProcessedMedia> {
    requireFileSize(sourceBytes, 'video');
    const durationSeconds = await input.computeDuration();
    if (durationSeconds > limits.videoMaxSeconds + DURATION_TOLERANCE_SECONDS) {
        throw new ApiError('video_too_long', `The video exceeds ${limits.videoMaxSeconds} seconds.`);
    }

    const isWebm = (await input.getFormat()) === WEBM;
    const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'in-memory' });
    const output = new Output({ format, target: new BufferTarget() });
    const videoTrack = await input.getPrimaryVideoTrack();
    const conversion = await Conversion.init({
        input,
        output,
        // Every audio track is tried, because the primary one may have an unsupported codec.
        video: (track) => ({ discard: track !== videoTrack }),
        tags: {},
        // An audio track can start before zero. There is no encoder here, so it must be shifted to be kept.
        copy: { shiftTolerance: Infinity },
        showWarnings: false,
    });
    const copiedTypes = conversion.utilizedTracks.map((track) => track.type);
    const hasAudio = (await input.getAudioTracks()).length > 0;
    if (!copiedTypes.includes('video') || (hasAudio && !copiedTypes.includes('audio'))) {
        throw createUnsupportedMediaError();
    }
    await conversion.execute();
    if (!output.target.buffer) {
        throw createUnsupportedMediaError();
    }

    const extension = isWebm ? 'webm' : 'mp4';
    return {
        kind: 'video',
        bytes: Buffer.from(output.target.buffer),
        contentType: `video/${extension}`,
        extension,
        durationSeconds,
    };
}
