import type { Figure } from './shapes.js';

export const BACKDROPS = [
    { name: 'living-room', keywords: 'living room, waiting room' },
    { name: 'kitchen', keywords: 'kitchen' },
    { name: 'toilet', keywords: 'toilet, potty' },
    { name: 'bathtub', keywords: 'bathtub, bath, shower' },
    { name: 'bathroom', keywords: 'bathroom, sink' },
    { name: 'night', keywords: 'night, sleep, bedtime, goodnight' },
    { name: 'bedroom', keywords: 'bedroom, bed' },
    { name: 'classroom', keywords: 'classroom, class, library, homework' },
    { name: 'park', keywords: 'park, playground, garden, zoo, picnic, camping, farm' },
    { name: 'pool', keywords: 'pool, swim, swimming, beach' },
    { name: 'school', keywords: 'school, preschool, kindergarten, college' },
    { name: 'clinic', keywords: 'clinic, dentist, dental, doctor, hospital' },
    { name: 'salon', keywords: 'salon, haircut, hairdresser, barber' },
    { name: 'store', keywords: 'store, shop, shopping, supermarket, mall' },
    { name: 'airport', keywords: 'airport, plane, airplane, flight' },
    { name: 'office', keywords: 'office, work, workplace' },
    { name: 'street', keywords: 'street, bus, car, road, train' },
    {
        name: 'kitchen',
        keywords: 'breakfast, lunch, dinner, snack, meal, food, drink, cook, cooking, restaurant',
    },
    { name: 'park', keywords: 'outside, walk, bike' },
];

export const ACTION_ICONS = [
    { name: 'thumbs-up', keywords: 'thumbs up' },
    { name: 'check', keywords: 'finished' },
    { name: 'timer', keywords: 'timer' },
    { name: 'hourglass', keywords: 'wait' },
    { name: 'laptop', keywords: 'laptop, computer' },
    { name: 'headphones', keywords: 'headphone, ear defender' },
    { name: 'toothbrush-sparkles', keywords: 'toothpaste' },
    { name: 'toothbrush', keywords: 'toothbrush' },
    { name: 'door-closed', keywords: 'door' },
    { name: 'scroll', keywords: 'toilet paper' },
    { name: 'waves', keywords: 'flush, shallow end' },
    { name: 'shirt', keywords: 'clothes, pajamas, coat, laundry' },
    { name: 'thermometer', keywords: 'thermometer' },
    { name: 'soap-dispenser-droplet', keywords: 'soap' },
    { name: 'bubbles', keywords: 'bubble' },
    { name: 'towel-rack', keywords: 'towel' },
    { name: 'shower-head', keywords: 'shower' },
    { name: 'hand', keywords: 'rinse' },
    { name: 'droplet-off', keywords: 'closes the faucet' },
    { name: 'droplets', keywords: 'water, faucet' },
    { name: 'toilet', keywords: 'toilet, potty' },
    { name: 'bath', keywords: 'bathtub' },
    { name: 'glasses', keywords: 'goggles, sunglasses' },
    { name: 'life-buoy', keywords: 'float' },
    { name: 'spray-can', keywords: 'spray' },
    { name: 'scissors', keywords: 'scissors, clipper' },
    { name: 'mirror-round', keywords: 'mirror' },
    { name: 'armchair', keywords: 'chair, seat' },
    { name: 'luggage', keywords: 'suitcase, unpacking' },
    { name: 'backpack', keywords: 'backpack, bag' },
    { name: 'list-checks', keywords: 'list, plan' },
    { name: 'shopping-basket', keywords: 'basket' },
    { name: 'credit-card', keywords: 'pay' },
    { name: 'id-card', keywords: 'badge, ticket' },
    { name: 'map', keywords: 'map' },
    { name: 'apple', keywords: 'apple, snack' },
    { name: 'utensils', keywords: 'eat, breakfast, lunch, dinner, meal, food, restaurant' },
    { name: 'cooking-pot', keywords: 'cook, cooking, bowl' },
    { name: 'coffee', keywords: 'drink, tea, cup' },
    { name: 'cake', keywords: 'birthday, party, cake' },
    { name: 'book-open', keywords: 'book, read, reading, library, homework' },
    { name: 'palette', keywords: 'draw, drawing, paint, painting' },
    { name: 'volleyball', keywords: 'ball, soccer, football' },
    { name: 'blocks', keywords: 'toy, block, play, playing, free time' },
    { name: 'music', keywords: 'music, song, sing' },
    { name: 'tv', keywords: 'tv, movie, favorite show' },
    { name: 'lamp', keywords: 'lamp' },
    { name: 'moon-star', keywords: 'sleep' },
    { name: 'sunrise', keywords: 'stretches, wake' },
    { name: 'stethoscope', keywords: 'doctor, nurse, hospital' },
    { name: 'bell-ring', keywords: 'alarm, drill, bell' },
    { name: 'baby', keywords: 'baby' },
    { name: 'bus', keywords: 'bus' },
    { name: 'car', keywords: 'car' },
    { name: 'train-front', keywords: 'train' },
    { name: 'bike', keywords: 'bike' },
    { name: 'footprints', keywords: 'shoe, walk' },
    { name: 'leaf', keywords: 'break, quiet, rest' },
    { name: 'heart', keywords: 'stays close, hug, familiar' },
    { name: 'lightbulb', keywords: 'curious' },
    { name: 'house', keywords: 'go home, house' },
];

export const POSES: { pose: Figure['pose']; keywords: string }[] = [
    { pose: 'wave', keywords: 'wave, goodbye, hello, stretches, finished, thumbs up, pick, turn, ball' },
    {
        pose: 'hold',
        keywords: 'hold, holding, brushes, eat, pack, pay, look, squeezes, presses, curious, rinse, sleep',
    },
];

export const PROPS = [
    { name: 'toothbrush', keywords: 'brushes teeth, brushing teeth' },
    { name: 'headphones', keywords: 'headphone, ear defender' },
    { name: 'glasses', keywords: 'goggles, sunglasses' },
];

export const CLOTHING_COLORS = [
    { color: '#D9604F', keywords: 'red' },
    { color: '#E8935A', keywords: 'orange' },
    { color: '#EDB93F', keywords: 'yellow, raincoat' },
    { color: '#4F9A6B', keywords: 'green' },
    { color: '#8C79C0', keywords: 'purple, violet' },
    { color: '#E58FAE', keywords: 'pink' },
    { color: '#34496B', keywords: 'navy' },
    { color: '#4E8BC4', keywords: 'blue' },
    { color: '#96704F', keywords: 'brown' },
    { color: '#8D98A3', keywords: 'gray, grey' },
    { color: '#363C44', keywords: 'black' },
    { color: '#FBFBF8', keywords: 'white' },
    { color: '#36A39A', keywords: 'teal, swim, swimsuit' },
    { color: '#7FA9D6', keywords: 'pajamas, pyjamas' },
];

type CompanionRow = Pick<Figure, 'head' | 'topColor'> & { keywords: string };

/** A person with any other relation appears as an inset of their photo. */
export const RELATIVES: CompanionRow[] = [
    { head: 'bun', topColor: '#58AFA6', keywords: 'grandmother, grandma, granny, nana' },
    { head: 'long', topColor: '#8C79C0', keywords: 'mother, mom, mum, mommy, aunt' },
    { head: 'short', topColor: '#5C8E9F', keywords: 'father, dad, daddy, uncle' },
];

export const PROFESSIONALS: CompanionRow[] = [
    { head: 'curly', topColor: '#FBFBF8', keywords: 'dentist, doctor, nurse' },
    { head: 'short', topColor: '#E09A72', keywords: 'teacher, cashier' },
    { head: 'curly', topColor: '#44525E', keywords: 'hairdresser, barber, officer, coworker' },
];
