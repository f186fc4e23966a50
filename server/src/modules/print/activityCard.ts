import type { Dependencies } from '../../dependencies.js';
import { readMedia } from '../media/media.service.js';
import type { Activity } from '../plans/plans.schemas.js';
import type { LabeledPicture } from './documents/CardPicture.js';
import type { Card } from './documents/PictureCard.js';
import { formatTimer } from './formatTimer.js';

/** Progress is left out, because a printed day is checked off by hand. */
export async function loadActivityCard(
    dependencies: Dependencies,
    ownerId: string,
    activity: Activity,
): Promise<Card> {
    async function loadPicture({
        title,
        imageKey,
    }: Pick<Activity, 'title' | 'imageKey'>): Promise<LabeledPicture> {
        const image = imageKey ? await readMedia(dependencies, ownerId, imageKey, 'thumbnail') : null;
        return { text: title, image };
    }

    const { time, timerSeconds, isCanceled, replacedActivity, choiceOptions } = activity;
    const captionParts = [
        time?.replace(/^0/, ''),
        timerSeconds !== null && formatTimer(timerSeconds),
        choiceOptions.length > 0 && 'Choose one',
    ];
    return {
        ...(await loadPicture(activity)),
        caption: captionParts.filter(Boolean).join(' · '),
        isCanceled,
        replacedActivity: replacedActivity && (await loadPicture(replacedActivity)),
        choiceOptions: await Promise.all(choiceOptions.map(loadPicture)),
    };
}
