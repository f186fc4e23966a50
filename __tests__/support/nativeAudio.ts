import { SharedObject } from 'expo';
import type { AudioStatus, RecorderState, RecordingStatus } from 'expo-audio';

type Source = { uri?: string } | null;

class AudioPlayer extends SharedObject<{ playbackStatusUpdate: (status: Partial<AudioStatus>) => void }> {
    readonly id = crypto.randomUUID();
    source: Source;
    playing = false;
    playbackRate = 1;
    keepAudioSessionActive: boolean;
    readonly remove = jest.fn();

    constructor(source: Source, _updateInterval: number, keepAudioSessionActive: boolean) {
        super();
        this.source = source;
        this.keepAudioSessionActive = keepAudioSessionActive;
        nativeAudio.players.push(this);
    }

    get isLoaded(): boolean {
        return this.source !== null;
    }

    get currentStatus(): Partial<AudioStatus> {
        return {
            playing: this.playing,
            isLoaded: this.isLoaded,
            didJustFinish: false,
            currentTime: 0,
            duration: 2,
        };
    }

    play(): void {
        this.playing = true;
        this.emit('playbackStatusUpdate', this.currentStatus);
    }

    pause(): void {
        this.playing = false;
        this.emit('playbackStatusUpdate', this.currentStatus);
    }

    /** Plays to the end of the file. */
    finish(): void {
        this.playing = false;
        this.emit('playbackStatusUpdate', { ...this.currentStatus, didJustFinish: true });
    }

    replace(source: Source): void {
        this.source = source;
    }

    setPlaybackRate(rate: number): void {
        this.playbackRate = rate;
    }

    seekTo(): Promise<void> {
        return Promise.resolve();
    }

    override release(): void {
        this.playing = false;
    }
}

class AudioRecorder extends SharedObject<{
    recordingStatusUpdate: (status: Partial<RecordingStatus>) => void;
}> {
    readonly id = crypto.randomUUID();
    uri: string | null = null;
    isRecording = false;
    durationMillis = 0;

    constructor() {
        super();
        nativeAudio.recorders.push(this);
    }

    prepareToRecordAsync(): Promise<void> {
        this.uri = 'file:///cache/recording.m4a';
        return Promise.resolve();
    }

    record(): void {
        this.isRecording = true;
    }

    stop(): Promise<void> {
        this.isRecording = false;
        this.durationMillis = 0;
        return Promise.resolve();
    }

    getStatus(): RecorderState {
        const { isRecording, durationMillis, uri } = this;
        return {
            isRecording,
            durationMillis,
            url: uri,
            canRecord: uri !== null,
            mediaServicesDidReset: false,
        };
    }

    override release(): void {
        this.isRecording = false;
    }
}

const grantPermission = (): Promise<object> =>
    Promise.resolve({ status: 'granted', granted: true, canAskAgain: true });

/** The native half of expo-audio; the library's hooks run unchanged on top of it. */
export const nativeAudio = {
    AudioPlayer,
    AudioRecorder,
    /** Every instance that the current test created, oldest first. */
    players: [] as AudioPlayer[],
    recorders: [] as AudioRecorder[],
    setAudioModeAsync: jest.fn(),
    setIsAudioActiveAsync: jest.fn(),
    getRecordingPermissionsAsync: jest.fn(grantPermission),
    requestRecordingPermissionsAsync: jest.fn(grantPermission),
};
