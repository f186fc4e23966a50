import Toast from 'react-native-toast-message';

/** Does nothing in Player mode, where no `ToastHost` is mounted. */
export function showToast(type: 'success' | 'info' | 'error', message: string): void {
    Toast.show({ type, text1: message });
}
