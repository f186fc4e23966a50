import {
    launchCameraAsync,
    launchImageLibraryAsync,
    UIImagePickerControllerQualityType,
    VideoExportPreset,
} from 'expo-image-picker';

import { AppError } from '@/domain/errors';
import limits from '@/generated/limits.json';

import type { PhotoSource } from './photoPicker';

/** Resolves to the URI of a video, or to null if the user cancels. Rejects when it exceeds an upload limit. */
export async function pickVideo(source: PhotoSource): Promise<string | null> {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({
        mediaTypes: 'videos',
        videoMaxDuration: limits.videoMaxSeconds,
        // At the default quality, a recording of the maximum duration exceeds `videoMaxBytes`.
        videoQuality: UIImagePickerControllerQualityType.VGA640x480,
        // The default copies the original: HEVC, often above `videoMaxBytes`, and absent if only in iCloud.
        videoExportPreset: VideoExportPreset.H264_960x540,
    });
    const video = assets?.[0];
    if (!video) return null;
    if (Math.round((video.duration ?? 0) / 1000) > limits.videoMaxSeconds)
        throw new AppError('video_too_long');
    if ((video.fileSize ?? 0) > limits.videoMaxBytes) throw new AppError('video_too_large');
    return video.uri;
}
