import Bus from 'lucide-react-native/icons/bus';
import Footprints from 'lucide-react-native/icons/footprints';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';

import { getActivityPlaceholder } from '@/components/media/getActivityPlaceholder';

describe('getActivityPlaceholder', () => {
    it.each([
        ['LUNCH!', Utensils],
        ['Put on shoes', Footprints],
        ['Bus to school', Bus],
    ])('selects the icon by a keyword of "%s"', (title, expectedIcon) => {
        expect(getActivityPlaceholder(title).icon).toBe(expectedIcon);
    });

    it.each(['Cards', 'Обед'])('uses the default icon for "%s"', (title) => {
        expect(getActivityPlaceholder(title).icon).toBe(Sun);
    });
});
