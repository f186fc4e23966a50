import type { DemoActivity, DemoProfile } from './demoTypes.js';

const MORNING_ACTIVITIES: DemoActivity[] = [
    { time: '07:00', title: 'Good morning', creationName: 'morning' },
    { time: '07:20', title: 'Eat breakfast', scene: 'Leo at the kitchen table' },
    { time: '07:45', title: 'Brush my teeth', creationName: 'teeth', scene: 'Leo brushes teeth at the sink' },
];

const AFTERNOON_ACTIVITIES: DemoActivity[] = [
    {
        time: '15:30',
        title: 'Swimming',
        creationName: 'swimming',
        replacementToday: { title: 'Books with Grandma', scene: 'Leo and Grandma read a book' },
    },
    { time: '16:30', title: 'Go to the store', scene: 'Leo and Mom in the store', isCanceledToday: true },
    {
        title: 'My choice',
        choices: [
            { title: 'Blocks', scene: 'Leo holds blocks in the living room' },
            { title: 'Painting', scene: 'Leo holds paint in the kitchen' },
            { title: 'Ball', scene: 'Leo with a ball in the garden' },
        ],
    },
    { time: '19:30', title: 'Time for bed', creationName: 'bedtime' },
];

export const CHILD_PROFILE: DemoProfile = {
    fields: {
        name: 'Leo',
        pronouns: 'he/him',
        birthYear: 2019,
        defaultOutfit: 'Red hoodie',
        supportNotes: 'Uses a few words and picture cards. Headphones help in loud places.',
    },
    photoPath: 'media/leo.svg',
    worldItems: [
        { kind: 'person', label: 'Mom', relation: 'Mother', photoPath: 'media/mom.svg' },
        { kind: 'pet', label: 'Biscuit', relation: 'Dog', photoPath: 'media/biscuit.svg' },
        {
            kind: 'place',
            label: 'Oak School',
            relation: 'School',
            photoPath: '../fake-ai/images/art/backdrop-school.svg',
        },
        { kind: 'person', label: 'Grandma', relation: 'Grandmother', photoPath: 'media/grandma.svg' },
    ],
    creations: [
        {
            name: 'toilet',
            type: 'routine',
            messages: ['Using the toilet on his own'],
            targetStatus: 'approved',
        },
        {
            name: 'haircut',
            type: 'story',
            messages: [
                'Grandma is taking Leo for a haircut',
                'The sound of the clippers',
                'Taking a quiet break',
            ],
            targetStatus: 'drafting',
        },
        {
            name: 'bedtime',
            type: 'routine',
            messages: ['A calm bedtime'],
            targetStatus: 'approved',
            outfit: 'Pajamas',
        },
        {
            name: 'swimming',
            type: 'story',
            messages: ['Leo starts swimming lessons soon'],
            targetStatus: 'approved',
            outfit: 'Swim shirt and shorts',
        },
        {
            name: 'teeth',
            type: 'routine',
            messages: ['Brushing teeth for two minutes'],
            targetStatus: 'approved',
            outfit: 'Pajamas',
            pageChangesByIndex: { 2: { timerSeconds: 120, videoPath: 'media/brushing.mp4' } },
        },
        {
            name: 'dentist',
            type: 'story',
            messages: ['A checkup at the dentist'],
            targetStatus: 'approved',
            pageChangesByIndex: { 2: { photoPath: '../fake-ai/images/art/backdrop-clinic.svg' } },
            isShared: true,
        },
        {
            name: 'morning',
            type: 'routine',
            messages: ['Getting ready in the morning'],
            targetStatus: 'approved',
            pageChangesByIndex: { 3: { timerSeconds: 120 } },
        },
        {
            name: 'school',
            type: 'story',
            messages: [
                'First day at a new school with my dog',
                'Saying goodbye at the gate',
                'Wearing headphones',
            ],
            targetStatus: 'ready_for_review',
            // "always" raises a writing hint.
            pageChangesByIndex: { 1: { text: 'In the morning, my bag is always ready at home.' } },
        },
    ],
    weekdayPlan: [
        ...MORNING_ACTIVITIES,
        {
            time: '08:10',
            title: 'Walk to school',
            scene: 'Leo waves at Oak School with Biscuit',
            timerSeconds: 900,
        },
        ...AFTERNOON_ACTIVITIES,
    ],
    weekendPlan: [
        ...MORNING_ACTIVITIES,
        {
            time: '10:00',
            title: 'Park with Biscuit',
            scene: 'Leo and Biscuit in the park',
            timerSeconds: 1200,
        },
        ...AFTERNOON_ACTIVITIES,
    ],
};
