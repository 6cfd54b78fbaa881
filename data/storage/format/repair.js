import {
    checksumsOf,
    HEADER_BYTES,
    MAGIC,
    SLICE_WORDS,
    WORD,
    wordsOf,
} from '../../../engine/serialise/container.js';

const differsInOneByte = (a, b) =>
    [0, 8, 16, 24].some((shift) => ((a ^ b) & ~(255 << shift)) === 0);

/**
 * The sums say by how much one word is wrong. To find it, the checksum is run backwards from both
 * the stored and the computed result: the two mixes meet just before the wrong word.
 */
function* locateError(words, computed) {
    const error = (words[WORD.sum] - computed.sum) | 0;
    const found = [];
    let { sum, mix } = computed;
    let storedMix = words[WORD.mix];
    for (let at = words.length - 1; at >= WORD.length; at--) {
        const turned = (mix - sum) | 0;
        const storedTurned = (storedMix - sum - error) | 0;
        if (turned === storedTurned && differsInOneByte(words[at], words[at] + error))
            found.push({ at, word: words[at] + error });
        mix = (turned >>> 7) | (turned << 25);
        storedMix = (storedTurned >>> 7) | (storedTurned << 25);
        sum = (sum - words[at]) | 0;
        if (at % SLICE_WORDS === 0) yield 0;
    }
    return found.length === 1 ? found[0] : null;
}

/** A job that gives a copy of a container with one bad byte put right, or null if it cannot tell. */
export function* correctOneByte(bytes) {
    if (bytes.length < HEADER_BYTES || bytes.length % 4 !== 0) return null;
    const corrected = new Uint8Array(bytes);
    const words = wordsOf(corrected);
    const computed = yield* checksumsOf(words);
    const wrong = [MAGIC, computed.sum, computed.mix]
        .map((word, at) => ({ at, word }))
        .filter(({ at, word }) => words[at] !== word);
    const isInHeader = wrong.length === 1 && differsInOneByte(words[wrong[0].at], wrong[0].word);
    const correction = isInHeader ? wrong[0] : yield* locateError(words, computed);
    if (correction === null) return null;
    words[correction.at] = correction.word;
    return corrected;
}
