import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export type PermissionKind = 'camera' | 'gallery' | 'microphone';

const PERMISSION_REQUESTS: Record<PermissionKind, () => Promise<{ granted: boolean }>> = {
    camera: () => requestCameraPermissionsAsync(),
    gallery: () => requestMediaLibraryPermissionsAsync(),
    microphone: () => requestRecordingPermissionsAsync(),
};

/** Shows the system prompt if it can still be shown, and resolves to whether `kind` is granted. */
export async function requestPermission(kind: PermissionKind): Promise<boolean> {
    const { granted } = await PERMISSION_REQUESTS[kind]();
    return granted;
}
