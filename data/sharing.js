import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet on a file. It resolves once the sheet closes, whatever was chosen. */
export async function deliverFile({ name, mimeType, bytes }) {
    // An Android app can still be reading after the sheet closes, so a file stays until the next.
    const folder = new Directory(Paths.cache, 'outbox');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
