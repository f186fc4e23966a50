import { nativeAudio } from '@/__tests__/support/nativeAudio';
import { playNarration } from '@/native/narration';

it('removes the player of an aborted narration from the audio module', () => {
    const controller = new AbortController();
    void playNarration({ text: 'Hello', audioUri: 'file:///hello.mp3', rate: 1 }, controller.signal);

    controller.abort();

    expect(nativeAudio.players[0].remove).toHaveBeenCalledTimes(1);
});
