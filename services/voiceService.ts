import type { ApiSchemas } from '@/domain/records';
import type { Services } from '@/services/createServices';

export interface VoiceSubmission {
    /** The same for every attempt with one recording, so that a retry starts no second clone. */
    voiceId: string;
    name: string;
    sampleUri: string;
}

/** Call it only after the speaker has agreed to the cloning. */
export async function submitVoiceSample(
    { http, fileTransfer, requestSync }: Services,
    { voiceId, name, sampleUri }: VoiceSubmission,
): Promise<void> {
    const { key } = await fileTransfer.uploadFile<{ key: string }>('/media', sampleUri);
    const body: ApiSchemas['CreateVoiceRequest'] = {
        id: voiceId,
        name,
        sampleKey: key,
        hasCloningConsent: true,
    };
    await http.post('/voices', body);
    await requestSync();
}
