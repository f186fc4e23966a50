import type { DemoActivity, DemoProfile } from './demoTypes.js';

const EVENING_ACTIVITIES: DemoActivity[] = [
    {
        time: '16:30',
        title: 'Quiet time',
        scene: 'Cian wears headphones in the living room',
        timerSeconds: 1800,
    },
    { time: '18:00', title: 'Cook with Priya', scene: 'Cian and Priya cook in the kitchen' },
    {
        title: 'My evening',
        choices: [
            { title: 'Go for a walk', scene: 'Cian walks in the park' },
            { title: 'Watch a movie', scene: 'Cian watches a movie in the living room' },
        ],
    },
];

export const ADULT_PROFILE: DemoProfile = {
    fields: {
        name: 'Cian',
        pronouns: 'he/him',
        birthYear: 2001,
        defaultOutfit: 'Teal sweater',
        supportNotes: 'Types on his phone to communicate. Likes to know about changes early.',
        namePronunciation: 'Kee-an',
        playerSettings: {
            textSize: 'large',
            narrationSpeed: 'fast',
            narrationMode: 'tap',
            dayVisibility: 'now_and_next',
            canSkipActivities: true,
        },
    },
    photoPath: 'media/cian.svg',
    worldItems: [
        { kind: 'person', label: 'Priya', relation: 'Support worker', photoPath: 'media/priya.svg' },
    ],
    creations: [
        {
            name: 'travel',
            type: 'story',
            messages: ['His first flight, with Priya'],
            targetStatus: 'approved',
        },
        {
            name: 'shopping',
            type: 'routine',
            messages: ['Buying groceries on his own'],
            targetStatus: 'approved',
        },
        {
            name: 'work',
            type: 'routine',
            messages: ['A day at his new job'],
            targetStatus: 'approved',
            pageChangesByIndex: { 4: { timerSeconds: 1800 } },
        },
    ],
    weekdayPlan: [
        { time: '07:30', title: 'Breakfast', scene: 'Cian at the kitchen table' },
        { time: '08:15', title: 'Take the bus', scene: 'Cian waves on the street' },
        { time: '09:00', title: 'My work day', creationName: 'work' },
        ...EVENING_ACTIVITIES,
    ],
    weekendPlan: [
        { time: '07:30', title: 'Breakfast', scene: 'Cian at the kitchen table' },
        { time: '08:15', title: 'Laundry', scene: 'Cian holds laundry in the bedroom' },
        { time: '11:00', title: 'Going shopping', creationName: 'shopping' },
        ...EVENING_ACTIVITIES,
    ],
};
