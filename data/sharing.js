import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { cacheFiles } from './storage/files';

const FOLDER = 'outbox';

/** Opens the share sheet on a file. It resolves once the sheet closes, whatever was chosen. */
export async function deliverFile({ name, mimeType, bytes }) {
    const path = `${FOLDER}/${name}`;
    // An Android app can still be reading after the sheet closes, so a file stays until the next.
    await cacheFiles.remove(FOLDER);
    await cacheFiles.write(path, bytes);
    await shareAsync(new File(Paths.cache, path).uri, { mimeType, dialogTitle: name });
}
