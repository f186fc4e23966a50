import type { z } from 'zod';

export interface ChatPrompt {
    /** The system message. It never contains user-written text. */
    instructions: string;
    /** Serialized as JSON into the only user message. */
    data: object;
    schemaName: string;
    schema: z.ZodType;
}

export interface AudioFile {
    bytes: Buffer;
    extension: string;
    contentType: string;
}

export type SpeechVoice =
    { kind: 'stock'; stockVoiceIndex: number } | { kind: 'cloned'; providerVoiceName: string };

/**
 * Every method rejects with an `AiError`. All retry transient failures themselves, except
 * `synthesizeSpeech` and `deleteVoice`, whose jobs are retried for much longer by the queue.
 */
export interface AiClient {
    /** Returns the model's output as unvalidated JSON text. */
    completeChat(prompt: ChatPrompt): Promise<string>;
    /** `referenceImages` are JPEGs. With none, the request goes to `/images/generations`. */
    generateImage(prompt: string, referenceImages: Buffer[]): Promise<Buffer>;
    synthesizeSpeech(text: string, voice: SpeechVoice): Promise<AudioFile>;
    transcribeAudio(audio: AudioFile): Promise<string>;
    cloneVoice(request: { providerVoiceName: string; sample: AudioFile; consentId: string }): Promise<void>;
    /** Succeeds when the service has no voice named `providerVoiceName`. */
    deleteVoice(providerVoiceName: string): Promise<void>;
}
