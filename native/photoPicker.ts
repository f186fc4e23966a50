import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** Resolves to the URI of a downsized JPEG, or to null if the user cancels. The server cannot decode HEIC. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: 'images' });
    return assets?.[0] ? convertToJpeg(assets[0]) : null;
}

async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
        context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
}
