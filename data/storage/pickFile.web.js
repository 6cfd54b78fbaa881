import { getDocumentAsync } from 'expo-document-picker';

/** As in pickFile.js. A browser can filter by `extensions`, such as '.vox,.voxproj'. */
export async function pickFile(extensions) {
    // Safari on an iPad greys out files whose extension it does not know, unless given this type.
    const type = `${extensions},application/octet-stream`;
    // With base64, the picker would read the whole file before its size could be checked.
    const { canceled, assets } = await getDocumentAsync({ type, base64: false });
    if (canceled || assets.length === 0) return null;
    const [{ name, size, file, uri }] = assets;
    return {
        name,
        size,
        read: async () => new Uint8Array(await file.arrayBuffer()),
        discard: () => URL.revokeObjectURL(uri),
    };
}
