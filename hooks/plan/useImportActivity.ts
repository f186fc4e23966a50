import { randomUUID } from 'expo-crypto';

import type { ActivityDraft, ChoiceOptionDraft } from '@/domain/plan/activityDraft';
import type { ActivityContent, ChoiceOption } from '@/domain/records';
import { useImportPhoto } from '@/hooks/media/useImportPhoto';

/** Returns a function that queues the upload of a draft's new pictures, and resolves to the content to save. */
export function useImportActivity(): (draft: ActivityDraft) => Promise<ActivityContent> {
    const importPhoto = useImportPhoto();

    async function importOption({ optionId, title, picture }: ChoiceOptionDraft): Promise<ChoiceOption> {
        return { id: optionId ?? randomUUID(), title, imageKey: picture && (await importPhoto(picture)) };
    }

    return async ({ kind, title, picture, creationId, options, time, timerSeconds }) => ({
        title,
        time,
        // A linked routine has a timer on each step instead.
        timerSeconds: kind === 'creation' ? null : timerSeconds,
        creationId: kind === 'creation' ? creationId : null,
        imageKey: kind !== 'choice' && picture ? await importPhoto(picture) : null,
        choiceOptions: kind === 'choice' ? await Promise.all(options.map(importOption)) : [],
    });
}
