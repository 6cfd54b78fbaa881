import { createStore, get, promisifyRequest, set } from 'idb-keyval';

// The interface of files.js over IndexedDB, where a file's key is its whole path.

// '0' is the character after '/'.
const inside = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

function filesIn(database) {
    const store = createStore(database, 'files');
    return {
        read: async (path) => (await get(path, store)) ?? null,
        // A view would be stored with the whole of its buffer.
        write: (path, bytes) =>
            set(path, bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice(), store),
        async list(folder) {
            const paths = await store('readonly', (files) =>
                promisifyRequest(files.getAllKeys(inside(folder))),
            );
            return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))];
        },
        remove: (path) =>
            store('readwrite', (files) => {
                files.delete(path);
                files.delete(inside(path));
                return promisifyRequest(files.transaction);
            }),
    };
}

export const documentFiles = filesIn('voxel-editor-documents');

export const cacheFiles = filesIn('voxel-editor-cache');
