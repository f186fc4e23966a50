import { randomBytes } from 'node:crypto';

import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat } from 'mediabunny';
import sharp from 'sharp';

const SAMPLE_RATE = 8000;

export function renderSolidImage(): Promise<Buffer> {
    const background = `#${randomBytes(3).toString('hex')}`;
    return sharp({ create: { width: 64, height: 64, channels: 3, background } })
        .jpeg()
        .toBuffer();
}

export async function createSilentWav(durationSeconds: number): Promise<Buffer> {
    const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
    const source = new AudioSampleSource({ codec: 'pcm-s16' });
    const sample = new AudioSample({
        data: new Int16Array(SAMPLE_RATE * durationSeconds),
        format: 's16',
        numberOfChannels: 1,
        sampleRate: SAMPLE_RATE,
        timestamp: 0,
    });
    output.addAudioTrack(source);
    await output.start();
    await source.add(sample);
    sample.close();
    await output.finalize();
    return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}

export function renderSilence(): Promise<Buffer> {
    return createSilentWav(0.25);
}
