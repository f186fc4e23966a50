const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Published in `openapi.json` as `info['x-limits']`. Text lengths count Unicode code points. */
export const limits = {
    nameMaxLength: 40,
    labelMaxLength: 40,
    relationMaxLength: 40,
    pronounsMaxLength: 40,
    namePronunciationMaxLength: 80,
    supportNotesMaxLength: 1000,
    emailMaxLength: 254,
    passwordMinLength: 8,
    passwordMaxLength: 128,
    resetCodeLength: 6,
    titleMaxLength: 100,
    pageTextMaxLength: 300,
    sceneDescriptionMaxLength: 1000,
    outfitMaxLength: 200,
    chatMessageMaxLength: 2000,
    reportCommentMaxLength: 1000,

    birthYearMin: 1900,
    timerMinSeconds: 5,
    timerMaxSeconds: 4 * 60 * 60,

    freeCreationCount: 5,
    clarifyingQuestionMaxCount: 4,
    suggestedAnswerMaxCount: 3,
    storyPageMinCount: 4,
    storyPageMaxCount: 16,
    routineStepMinCount: 2,
    routineStepMaxCount: 20,
    worldItemPhotoMinCount: 1,
    worldItemPhotoMaxCount: 3,
    choiceOptionMinCount: 2,
    choiceOptionMaxCount: 3,
    profileMaxCount: 200,
    worldItemMaxCount: 100,
    activityMaxCount: 50,

    jsonBodyMaxBytes: 256 * KILOBYTE,
    photoMaxBytes: 25 * MEGABYTE,
    photoMaxPixels: 64_000_000,
    audioMaxBytes: 10 * MEGABYTE,
    videoMaxBytes: 50 * MEGABYTE,
    videoMaxSeconds: 60,
    voiceSampleMinSeconds: 25,
    voiceSampleTargetSeconds: 30,
    voiceSampleMaxSeconds: 45,

    resetCodeLifetimeMinutes: 15,
    resetCodeMaxAttempts: 5,
    failedSignInMaxCount: 10,
    failedSignInWindowMinutes: 15,
    registrationsPerHour: 60,
    passwordResetsPerHour: 60,
} as const;

export function formatMegabytes(byteCount: number): string {
    return `${byteCount / MEGABYTE} MB`;
}
