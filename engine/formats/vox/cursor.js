import { strFromU8 } from 'fflate';

const LONGEST_TEXT = 1024;

/** A chunk whose content makes no sense. */
export class InvalidChunk extends Error {}

export function check(condition) {
    if (!condition) throw new InvalidChunk();
}

/** Reads the little-endian values of one chunk's content. */
export function createCursor(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    let at = 0;

    function advance(length) {
        check(length >= 0 && length <= bytes.length - at);
        at += length;
        return at - length;
    }

    const take = (length) => bytes.subarray(advance(length), at);
    const int = () => view.getInt32(advance(4), true);
    const float = () => view.getFloat32(advance(4), true);
    const text = () => strFromU8(take(int()).subarray(0, LONGEST_TEXT));

    function list(readItem) {
        const count = int();
        check(count >= 0 && count * 4 <= bytes.length - at);
        return Array.from({ length: count }, () => readItem());
    }

    const dictionary = () => Object.fromEntries(list(() => [text(), text()]));

    return { rest: () => take(bytes.length - at), take, int, float, list, dictionary };
}
