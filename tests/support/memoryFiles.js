/**
 * The interface of data/storage/files.js over a Map from path to bytes.
 * Set `fault` to `(path, bytes) => …` to spoil writes: it gives null to let one through, or the
 * number of bytes that are stored before the write fails, where -1 leaves no file.
 */
export function createMemoryFiles(contents = new Map()) {
    const pathsInside = (folder) =>
        [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));
    const files = {
        contents,
        fault: null,
        read: async (path) => (contents.has(path) ? new Uint8Array(contents.get(path)) : null),
        async write(path, bytes) {
            const stored = files.fault?.(path, bytes) ?? null;
            if (stored !== -1) {
                contents.set(path, new Uint8Array(bytes.subarray(0, stored ?? bytes.length)));
            }
            if (stored !== null) throw new Error(`Could not write ${path}`);
        },
        async list(folder) {
            const nameOf = (path) => path.slice(folder.length + 1).split('/')[0];
            return [...new Set(pathsInside(folder).map(nameOf))];
        },
        async remove(path) {
            if (!contents.delete(path)) pathsInside(path).forEach((at) => contents.delete(at));
        },
    };
    return files;
}
