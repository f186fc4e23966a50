import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { actAndSettle } from '@/__tests__/support/device';
import { buildProfile } from '@/__tests__/support/factories';
import { pressButton } from '@/__tests__/support/pressControl';
import { renderApp } from '@/__tests__/support/renderApp';
import { pickPhoto } from '@/native/photoPicker';
import { TimePicker } from '@/native/TimePicker';
import { pickVideo } from '@/native/videoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

const picker = jest.mocked(ImagePicker);

function arrangePickedPhoto(size = { width: 800, height: 600 }) {
    const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/photo.jpg' }));
    const resize = jest.fn();
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic', ...size }] });
    jest.mocked(ImageManipulator.manipulate).mockReturnValue({
        resize,
        renderAsync: async () => ({ saveAsync }),
    });
    return { resize, saveAsync };
}

async function selectPhotoSource(sourceName: string) {
    await renderApp({ url: '/profiles/new' });
    await pressButton('Add main photo');
    await pressButton(sourceName);
}

describe('the photo picker', () => {
    it('converts the photo to JPEG', async () => {
        const { saveAsync } = arrangePickedPhoto();

        await pickPhoto('gallery');

        expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    });

    it.each([
        [{ width: 4032, height: 3024 }, [[{ width: 1600 }]]],
        [{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
        [{ width: 800, height: 600 }, []],
    ])('limits the longer edge of %p', async (size, expectedCalls) => {
        const { resize } = arrangePickedPhoto(size);

        await pickPhoto('gallery');

        expect(resize.mock.calls).toEqual(expectedCalls);
    });

    it('puts the picked photo in the form', async () => {
        arrangePickedPhoto();

        await selectPhotoSource('Choose from gallery');

        expect(screen.getByRole('button', { name: 'Change main photo' })).toBeOnTheScreen();
    });

    it('disables its sources until the photo is ready', async () => {
        arrangePickedPhoto();
        picker.launchImageLibraryAsync.mockReturnValue(new Promise(() => undefined));

        await selectPhotoSource('Choose from gallery');

        expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
    });

    it('offers its sources again after a cancellation', async () => {
        picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
        picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

        await selectPhotoSource('Take a photo');

        expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
});

describe('the video picker', () => {
    it('converts a gallery video to H.264', async () => {
        picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///video.mp4' }] });

        await pickVideo('gallery');

        expect(picker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
            expect.objectContaining({ videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540 }),
        );
    });
});

describe('a denied photo permission', () => {
    beforeEach(() => {
        picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
        picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    });

    it.each([
        ['Take a photo', /needs the camera/],
        ['Choose from gallery', /needs your photos/],
    ])('is explained for "%s"', async (sourceName, expectedMessage) => {
        await selectPhotoSource(sourceName);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    it('links to the system settings', async () => {
        await selectPhotoSource('Take a photo');

        await pressButton('Open settings');

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});

describe('the time picker', () => {
    const pickedDate = new Date(2026, 0, 5, 15, 30);

    async function openTimePicker() {
        jest.mocked(DateTimePickerAndroid.open).mockClear();
        await renderApp({ url: '/activities/new', profiles: [buildProfile()], adapters: { TimePicker } });
        await pressButton('Any time');
    }

    async function closeDialog(type: 'set' | 'dismissed') {
        const [[{ onChange }]] = jest.mocked(DateTimePickerAndroid.open).mock.calls;
        await actAndSettle(() => onChange({ type }, pickedDate));
    }

    if (Platform.OS === 'ios') {
        it('sets the time that the wheels start on', async () => {
            await openTimePicker();

            expect(screen.getByText('8:00')).toBeOnTheScreen();
        });

        it('sets the time that the wheels turn to', async () => {
            await openTimePicker();

            await actAndSettle(() =>
                fireEvent(screen.getByTestId('time-picker'), 'change', { type: 'set' }, pickedDate),
            );

            expect(screen.getByText('15:30')).toBeOnTheScreen();
        });
    } else {
        it.each([
            ['set', '15:30'],
            ['dismissed', 'Any time'],
        ] as const)('after a dialog that is %s, shows "%s"', async (type, expectedText) => {
            await openTimePicker();

            await closeDialog(type);

            expect(screen.getByText(expectedText)).toBeOnTheScreen();
        });

        it('does not reopen the dialog after a pick', async () => {
            await openTimePicker();

            await closeDialog('set');

            expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
        });
    }
});
