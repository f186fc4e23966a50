import schoolBuilding from '@/assets/art/backdrop-school.png';
import logo from '@/assets/art/logo.png';
import portraitAdult from '@/assets/art/portrait-adult.png';
import portraitDog from '@/assets/art/portrait-dog.png';
import portraitGrandparent from '@/assets/art/portrait-grandparent.png';
import dentist from '@/assets/art/scene-dentist.png';
import park from '@/assets/art/scene-park.png';
import pool from '@/assets/art/scene-pool.png';
import school from '@/assets/art/scene-school.png';
import teeth from '@/assets/art/scene-teeth.png';

export const LOGO = logo;

export const SCENES = { dentist, park, pool, school, teeth };

export type SceneName = keyof typeof SCENES;

export const PORTRAITS = {
    adult: portraitAdult,
    dog: portraitDog,
    grandparent: portraitGrandparent,
    school: schoolBuilding,
};
