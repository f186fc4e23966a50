import type { CreationType, Profile, RequestedType } from '@/domain/records';

const TEEN_MIN_AGE = 13;
const ADULT_MIN_AGE = 18;

const TOPICS = {
    child: { story: ['newSchool', 'dentist', 'swimming'], routine: ['teeth', 'morning', 'bedtime'] },
    teen: { story: ['newSchool', 'dentist', 'haircut'], routine: ['morning', 'shower', 'bedtime'] },
    adult: { story: ['newJob', 'dentist', 'flight'], routine: ['groceries', 'morning', 'shower'] },
    unknown: { story: ['haircut', 'dentist', 'flight'], routine: ['morning', 'teeth', 'groceries'] },
} as const;

type AgeGroup = keyof typeof TOPICS;

export interface ExampleNeed {
    topic: (typeof TOPICS)[AgeGroup][CreationType][number];
    type: CreationType;
}

function getAgeGroup(birthYear: Profile['birthYear'], currentYear: number): AgeGroup {
    if (birthYear === null) return 'unknown';
    const age = currentYear - birthYear;
    if (age >= ADULT_MIN_AGE) return 'adult';
    return age >= TEEN_MIN_AGE ? 'teen' : 'child';
}

/** Returns three needs that suit the person's age and `requestedType`. */
export function listExampleNeeds(
    birthYear: Profile['birthYear'],
    requestedType: RequestedType,
    currentYear: number,
): ExampleNeed[] {
    const topics = TOPICS[getAgeGroup(birthYear, currentYear)];
    const listNeeds = (type: CreationType): ExampleNeed[] => topics[type].map((topic) => ({ topic, type }));
    return requestedType === 'auto'
        ? [...listNeeds('story').slice(0, 2), ...listNeeds('routine').slice(0, 1)]
        : listNeeds(requestedType);
}
