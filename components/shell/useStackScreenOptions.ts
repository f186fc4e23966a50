import { useReducedMotion } from 'react-native-reanimated';

/** Every screen draws its own header. */
export function useStackScreenOptions(): { headerShown: false; animation: 'none' | 'default' } {
    return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
