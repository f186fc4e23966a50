import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import Blocks from 'lucide-react-native/icons/blocks';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Calculator from 'lucide-react-native/icons/calculator';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import School from 'lucide-react-native/icons/school';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Toilet from 'lucide-react-native/icons/toilet';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import Trees from 'lucide-react-native/icons/trees';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

import type { Tone } from '@/components/ui/theme';

interface ActivityPlaceholder {
    icon: LucideIcon;
    tone: Tone;
}

const DEFAULT_PLACEHOLDER: ActivityPlaceholder = { icon: Sun, tone: 'accent' };

/** In order of precedence: "Bus to school" shows the bus. */
const KEYWORD_PLACEHOLDERS: (ActivityPlaceholder & { keywords: string[] })[] = [
    { icon: Stethoscope, tone: 'accent', keywords: ['doctor', 'dentist', 'nurse', 'hospital'] },
    { icon: Toilet, tone: 'accent', keywords: ['toilet', 'potty', 'restroom', 'bathroom'] },
    { icon: Toothbrush, tone: 'accent', keywords: ['teeth'] },
    { icon: Bath, tone: 'accent', keywords: ['bath', 'shower'] },
    { icon: SoapDispenserDroplet, tone: 'accent', keywords: ['wash', 'washing'] },
    { icon: Pill, tone: 'accent', keywords: ['medicine', 'medication'] },
    { icon: Shirt, tone: 'story', keywords: ['dress', 'dressed', 'clothes', 'pajamas', 'laundry'] },
    { icon: Bed, tone: 'story', keywords: ['bed', 'bedtime', 'sleep', 'nap'] },
    { icon: Utensils, tone: 'warning', keywords: ['breakfast', 'lunch', 'dinner', 'supper'] },
    { icon: Apple, tone: 'warning', keywords: ['snack'] },
    { icon: WavesLadder, tone: 'accent', keywords: ['swim', 'swimming', 'pool'] },
    { icon: BookOpen, tone: 'story', keywords: ['read', 'reading', 'book', 'story', 'library'] },
    { icon: Calculator, tone: 'story', keywords: ['math'] },
    { icon: Pencil, tone: 'story', keywords: ['writing', 'homework'] },
    { icon: Palette, tone: 'story', keywords: ['art', 'draw', 'drawing', 'paint', 'painting'] },
    { icon: Music, tone: 'story', keywords: ['music', 'song', 'singing'] },
    { icon: Tv, tone: 'story', keywords: ['tv', 'movie'] },
    { icon: Volleyball, tone: 'success', keywords: ['gym', 'sport', 'ball', 'soccer', 'football'] },
    { icon: Trees, tone: 'success', keywords: ['park', 'playground', 'recess', 'outside', 'garden'] },
    { icon: ShoppingBasket, tone: 'warning', keywords: ['shop', 'shopping', 'store', 'groceries'] },
    { icon: Bus, tone: 'warning', keywords: ['bus'] },
    { icon: Car, tone: 'warning', keywords: ['car', 'drive'] },
    { icon: Footprints, tone: 'success', keywords: ['walk', 'shoe'] },
    { icon: Blocks, tone: 'success', keywords: ['play', 'playtime', 'toy', 'game'] },
    { icon: House, tone: 'success', keywords: ['home'] },
    { icon: School, tone: 'warning', keywords: ['school', 'class'] },
    { icon: Briefcase, tone: 'warning', keywords: ['work', 'job'] },
];

/** Returns a symbol for the English `title`, so that activities without a picture differ for a non-reader. */
export function getActivityPlaceholder(title: string): ActivityPlaceholder {
    const words = title.toLowerCase().split(/[^\p{L}]+/u);
    const isInTitle = (keyword: string): boolean => words.includes(keyword) || words.includes(`${keyword}s`);
    return KEYWORD_PLACEHOLDERS.find(({ keywords }) => keywords.some(isInTitle)) ?? DEFAULT_PLACEHOLDER;
}
