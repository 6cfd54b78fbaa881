import { pickFile } from './pickFile';

/**
 * Gives the `{ name, bytes }` of a file that the user picks, or null if they cancel. It throws
 * `tooLarge` for one of over `mostBytes`, without reading it, and `unreadable` if reading fails.
 */
export async function pickSmallFile(extensions, { mostBytes, tooLarge, unreadable }) {
    const fail = () => Promise.reject(unreadable);
    const file = await pickFile(extensions).catch(fail);
    if (file === null) return null;
    try {
        if (file.size > mostBytes) throw tooLarge;
        return { name: file.name, bytes: await file.read().catch(fail) };
    } finally {
        file.discard();
    }
}
