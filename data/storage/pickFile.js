import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// On Android the original is read in place: Expo Go may not read the picker's copy, and the picker
// of expo-file-system does not tell a file's name.
const READS_COPY = Platform.OS !== 'android';

let isPicking = false;

/**
 * Gives the `{ name, size, read(), discard() }` of a file the user picks, or null if they cancel.
 * A device filters by MIME type only, which .vox lacks, so it offers every file.
 */
export async function pickFile() {
    // The second tap of a double tap comes before the picker has opened.
    if (isPicking) return null;
    isPicking = true;
    const { canceled, assets } = await getDocumentAsync({
        copyToCacheDirectory: READS_COPY,
    }).finally(() => (isPicking = false));
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return {
        name: assets[0].name,
        size: file.size,
        read: () => file.bytes(),
        discard: () => READS_COPY && file.exists && file.delete(),
    };
}
