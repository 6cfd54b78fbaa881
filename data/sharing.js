import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Alert, Platform } from 'react-native';

import { i18n } from '../constants/index.js';
import { Refusal } from '../engine/Refusal.js';
import { cacheFiles } from './storage/files';

const FOLDER = 'outbox';

async function share({ name, mimeType, bytes }) {
    const path = `${FOLDER}/${name}`;
    // An Android app can still be reading after the sheet closes, so a file stays until the next.
    await cacheFiles.remove(FOLDER);
    await cacheFiles.write(path, bytes);
    await shareAsync(new File(Paths.cache, path).uri, { mimeType, dialogTitle: name });
}

async function saveToFolder({ name, mimeType, bytes }) {
    const folder = await Directory.pickDirectoryAsync().catch((error) => {
        throw error.code === 'ERR_PICKER_CANCELLED' ? new Refusal('common.cancelled') : error;
    });
    // Android numbers the name if it is taken, so nothing is replaced.
    const file = folder.createFile(name, mimeType);
    try {
        file.write(bytes);
    } catch (error) {
        file.delete();
        throw error;
    }
}

// The system's own dialog, since it must lie over any of ours that shows the job's progress.
const chooseWay = (name) =>
    new Promise((resolve, reject) => {
        const cancel = () => reject(new Refusal('common.cancelled'));
        const buttons = [
            { text: i18n.t('common.cancel'), onPress: cancel },
            { text: i18n.t('fileJob.share'), onPress: () => resolve(share) },
            { text: i18n.t('fileJob.saveToFolder'), onPress: () => resolve(saveToFolder) },
        ];
        Alert.alert(name, undefined, buttons, { cancelable: true, onDismiss: cancel });
    });

/**
 * Hands over `{ name, mimeType, bytes }` through the share sheet, which resolves whatever is chosen
 * there. Android's cannot save to a folder, so it asks which is wanted, and may be cancelled.
 */
export async function deliverFile(file) {
    const deliver = Platform.OS === 'android' ? await chooseWay(file.name) : share;
    await deliver(file);
}
