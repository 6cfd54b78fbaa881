import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8 } from 'fflate';
import { GifReader } from 'omggif';
import { PNG } from 'pngjs';
import { Alert, Platform } from 'react-native';

import { model, voxFile } from '../support/voxFiles.js';
import {
    control,
    eventually,
    fill,
    layOut,
    press,
    pressInMenu,
    see,
    startApp,
    startWithBlock,
} from './support/app.js';

/** Presses a button, and gives the file that then reaches the share sheet. */
async function share(button = 'Save file') {
    shareAsync.mockClear();
    await press(button);
    await eventually(() => expect(shareAsync).toHaveBeenCalled());
    const file = new File(shareAsync.mock.lastCall[0]);
    return { name: file.name, bytes: Buffer.from(file.bytesSync()) };
}

test('a picked .vox opens as a project, which is renamed, duplicated and deleted', async () => {
    await startApp();
    const copy = new File(Paths.cache, 'picked');
    copy.write(
        voxFile(
            model(
                [2, 1, 1],
                [
                    [0, 0, 0, 1],
                    [1, 0, 0, 2],
                ],
            ),
        ),
    );
    getDocumentAsync.mockResolvedValueOnce({
        canceled: false,
        assets: [{ uri: copy.uri, name: 'Pair.vox' }],
    });
    await press('Import .vox');
    await see('2 blocks');
    // On Android that was the user's own file, read in place.
    const isInPlace = Platform.OS === 'android';
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: !isInPlace });
    expect(copy.exists).toBe(isInPlace);
    await layOut();
    await press('Back');

    await pressInMenu('Actions for Pair', 'Rename');
    await fill('Name', 'Twins');
    await press('Rename');
    await pressInMenu('Actions for Twins', 'Duplicate');
    await control('button', 'Twins copy');
    await pressInMenu('Actions for Twins', 'Delete');
    await see('Delete this project?');
    await press('Delete');
    await press('Twins copy');
    await see('2 blocks');
});

test('an export reaches the share sheet, after a retry if that fails', async () => {
    await startWithBlock();
    await press('Export');
    await see('Size: 0.1 x 0.1 x 0.1 m');
    shareAsync.mockRejectedValueOnce(new Error('No room'));
    await press('Save file');
    await see('Could not save file');
    const { name, bytes } = await share('Retry');
    expect(name).toBe('Hut.glb');
    expect([strFromU8(bytes.subarray(0, 4)), bytes.readUInt32LE(8)]).toEqual([
        'glTF',
        bytes.length,
    ]);
    await press('Back');
    await see('1 block');
});

test('on a phone, Render opens from Export and shares a still and a turntable', async () => {
    await startWithBlock('phone');
    await press('Export');
    await press('Render');
    await fill('Width', '96');
    await fill('Height', '64');
    await layOut();
    expect(PNG.sync.read((await share()).bytes)).toMatchObject({ width: 96, height: 64 });

    await press('Turntable GIF');
    await fill('Size', '64');
    await fill('Frames', '24');
    const gif = new GifReader((await share()).bytes);
    expect([gif.width, gif.numFrames()]).toEqual([64, 24]);
});

if (Platform.OS === 'android') {
    test('a file can be saved to a folder, and either question can be cancelled', async () => {
        const answer = (choice) =>
            Alert.alert.mockImplementationOnce((title, message, buttons) =>
                buttons.find(({ text }) => text === choice).onPress(),
            );
        const folder = new Directory(Paths.cache, 'Models');
        folder.create();
        const pickFolder = jest
            .spyOn(Directory, 'pickDirectoryAsync')
            .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
            .mockResolvedValueOnce(folder);
        await startWithBlock();
        await press('Export');
        shareAsync.mockClear();
        for (const [choice, outcome] of [
            ['Cancel', 'Cancelled'],
            ['Save to folder', 'Cancelled'],
            ['Save to folder', 'Hut.glb is ready'],
        ]) {
            answer(choice);
            await press('Save file');
            await see(outcome);
        }
        expect(pickFolder).toHaveBeenCalledTimes(2);
        expect(shareAsync).not.toHaveBeenCalled();
        expect(strFromU8(new File(folder, 'Hut.glb').bytesSync().subarray(0, 4))).toBe('glTF');
    });
}
