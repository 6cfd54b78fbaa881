import { Directory, File, Paths } from 'expo-file-system';

const PIECE_BYTES = 2 ** 21;

// Each write holds the JavaScript thread until it is done.
async function writeInPieces(file, bytes, pacer) {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        file.write(bytes.slice(at, at + PIECE_BYTES), { append: at > 0 });
        if (pacer.isDue()) await pacer.rest();
    }
}

/**
 * The whole interface to storage. Paths are relative, with `/` between their parts.
 *
 *   read(path)          its bytes, or null if there is no such file
 *   write(path, bytes)  makes its folders too; a failed write may leave part of the file. With
 *                       a pacer (engine/jobs.js) as well, it may rest during a large one
 *   list(folder)        the names directly inside it, in no order
 *   remove(path)        a file, or a folder with all it holds; nothing there is no error
 */
function filesUnder(getRoot) {
    const fileAt = (path) => new File(getRoot(), path);
    const folderAt = (path) => new Directory(getRoot(), path);
    return {
        async read(path) {
            const file = fileAt(path);
            return file.exists ? file.bytes() : null;
        },
        async write(path, bytes, pacer) {
            const file = fileAt(path);
            file.parentDirectory.create({ intermediates: true, idempotent: true });
            if (!pacer || bytes.length <= PIECE_BYTES) file.write(bytes);
            else await writeInPieces(file, bytes, pacer);
            // Android makes one channel write and does not check how much of it was taken.
            if (file.size !== bytes.length) throw new Error(`${path} was written only in part.`);
        },
        async list(path) {
            const folder = folderAt(path);
            // `list()` would parse two URLs for each name in JavaScript: 250 ms for 500 files.
            return folder.exists ? folder.info().files : [];
        },
        async remove(path) {
            [fileAt(path), folderAt(path)].find(({ exists }) => exists)?.delete();
        },
    };
}

export const documentFiles = filesUnder(() => Paths.document);

/** The system may empty this one whenever it likes. */
export const cacheFiles = filesUnder(() => Paths.cache);
