import { noop } from 'es-toolkit/function';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Does nothing on a device that cannot vibrate. */
export function playLightHaptic(): void {
    impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}
