import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * Gives the `{ name, size, read(), discard() }` of a file the user picks, or null if they cancel.
 * A device filters by MIME type only, which .vox lacks, so it offers every file.
 */
export async function pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    // Android may not know the size of the original, so the copy is asked.
    const copy = new File(assets[0].uri);
    return {
        name: assets[0].name,
        size: copy.size,
        read: () => copy.bytes(),
        discard: () => copy.exists && copy.delete(),
    };
}
