import { getDocumentAsync } from 'expo-document-picker';

/** As in pickFile.js. A browser can filter by `extension`. */
export async function pickFile(extension) {
    // With base64, the picker would read the whole file before its size could be checked.
    const { canceled, assets } = await getDocumentAsync({ type: extension, base64: false });
    if (canceled || assets.length === 0) return null;
    const [{ name, size, file, uri }] = assets;
    return {
        name,
        size,
        read: async () => new Uint8Array(await file.arrayBuffer()),
        discard: () => URL.revokeObjectURL(uri),
    };
}
