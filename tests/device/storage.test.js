import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { cacheFiles } from '../../data/storage/files';
import { VOX_FILE_LIMIT } from '../../engine/formats/vox/limits.js';
import { model, voxFile } from '../support/voxFiles.js';
import { eventually, press, see, startApp } from './support/app.js';

function offerFile(bytes) {
    const copy = new File(Paths.cache, 'picked.vox');
    copy.write(bytes);
    getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ name: 'Dot.vox', uri: copy.uri }],
    });
    return copy;
}

test("the file interface works over Expo's file classes", async () => {
    await cacheFiles.write('a/b/one', new Uint8Array([1, 2, 3]));
    await cacheFiles.write('a/b/one', new Uint8Array([4]));
    await cacheFiles.write('a/two', new Uint8Array([5]));
    expect([...(await cacheFiles.read('a/b/one'))]).toEqual([4]);
    expect((await cacheFiles.list('a')).sort()).toEqual(['b', 'two']);
    for (const path of ['a/b', 'a/two', 'a/none']) await cacheFiles.remove(path);
    expect(await cacheFiles.read('a/b/one')).toBe(null);
    expect([await cacheFiles.list('a'), await cacheFiles.list('none')]).toEqual([[], []]);

    const large = new Uint8Array(5e6).map((_, at) => at % 251);
    const pacer = { isDue: () => true, rest: jest.fn() };
    await cacheFiles.write('large', large, pacer);
    expect(Buffer.from(await cacheFiles.read('large')).equals(large)).toBe(true);
    expect(pacer.rest).toHaveBeenCalledTimes(3);
});

test("a picked file is imported unless it is too large, and the picker's copy is deleted", async () => {
    const bytes = voxFile(model([1, 1, 1], [[0, 0, 0, 1]]));
    await startApp();
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await press('Import .vox');

    offerFile(bytes);
    const size = jest.spyOn(Object.getPrototypeOf(File.prototype), 'size', 'get');
    size.mockReturnValueOnce(VOX_FILE_LIMIT + 1);
    await press('Import .vox');
    await see('The file is larger than 256 MB');
    size.mockRestore();

    const copy = offerFile(bytes);
    await press('Import .vox');
    await see('1 block');
    // Android reads the original, which must stay.
    await eventually(() => expect(copy.exists).toBe(Platform.OS === 'android'));
});
