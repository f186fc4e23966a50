import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import PawPrint from 'lucide-react-native/icons/paw-print';
import UserRound from 'lucide-react-native/icons/user-round';

import type { WorldItemKind } from '@/domain/records';

export const WORLD_ITEM_ICONS: Record<WorldItemKind, LucideIcon> = {
    person: UserRound,
    pet: PawPrint,
    place: MapPin,
    thing: Heart,
};
