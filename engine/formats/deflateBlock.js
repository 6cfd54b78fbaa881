// A DEFLATE stream (RFC 1951) of one block, whose Huffman code is fixed in advance and whose matches
// the caller finds. With no JIT, fflate's search for them is most of a large export's time.

const END = 256;
const LITERALS_AND_LENGTHS = 286;
const DISTANCES = 30;
const LONGEST_CODE = 15;

export const SHORTEST_MATCH = 3;
export const LONGEST_MATCH = 258;

/** The most input that a block takes between two calls of `drain`. */
export const DRAIN_BYTES = 32768;

function reversed(code, length) {
    let bits = 0;
    for (let at = 0; at < length; at++) bits = (bits << 1) | ((code >> at) & 1);
    return bits;
}

/** Shannon code lengths, shortened until the code is complete, as inflaters require. */
function codeLengths(weights) {
    const total = weights.reduce((sum, weight) => sum + weight, 0);
    const lengths = weights.map(
        (weight) => weight && Math.max(1, Math.ceil(Math.log2(total / weight))),
    );
    const used = [...weights.keys()].filter((symbol) => weights[symbol] > 0);
    used.sort((a, b) => weights[b] - weights[a] || a - b);
    const share = (symbol) => 1 << (LONGEST_CODE - lengths[symbol]);
    let spare = used.reduce((left, symbol) => left - share(symbol), 1 << LONGEST_CODE);
    while (spare > 0) {
        for (const symbol of used) {
            if (share(symbol) > spare) continue;
            spare -= share(symbol);
            lengths[symbol]--;
        }
    }
    return lengths;
}

/** The canonical Huffman code for these lengths. Each is `bits << 5 | length`, as `put` takes. */
function canonicalCodes(lengths) {
    const codes = new Int32Array(lengths.length);
    for (let length = 1, code = 0; length <= LONGEST_CODE; length++, code <<= 1) {
        for (
            let symbol = lengths.indexOf(length);
            symbol >= 0;
            symbol = lengths.indexOf(length, symbol + 1)
        ) {
            codes[symbol] = (reversed(code++, length) << 5) | length;
        }
    }
    return codes;
}

/** Writes up to 16 bits, given as `bits << 5 | length`. */
export function put(block, code) {
    block.bits |= (code >> 5) << block.count;
    if ((block.count += code & 31) < 16) return;
    block.output[block.at++] = block.bits;
    block.bits >>>= 16;
    block.count -= 16;
}

/** Lengths and distances have a symbol for each of `2 ** precision` steps in an octave. */
function splitValue(value, precision) {
    const extra = Math.max(0, 31 - Math.clz32(value) - precision);
    return [(extra << precision) + (value >> extra), ((value & ((1 << extra) - 1)) << 5) | extra];
}

const LENGTH_CODES = Array.from({ length: LONGEST_MATCH + 1 }, (_, length) =>
    length === LONGEST_MATCH ? [28, 0] : splitValue(Math.max(0, length - SHORTEST_MATCH), 2),
);

/**
 * `byteWeights` say how common each byte is, where 0 is never and the least is over 2⁻¹⁴ of their
 * sum. Matches are as common as `matchWeight` says, and go back by one of two `distances`.
 */
export function createBlock(byteWeights, matchWeight = 0, distances = [1, 2]) {
    const least = Math.min(...byteWeights.filter((weight) => weight > 0));
    const lengthWeights = new Array(LITERALS_AND_LENGTHS - END - 1).fill(matchWeight / 29);
    const lengths = codeLengths([...byteWeights, least, ...lengthWeights]);
    const splits = distances.map((distance) => splitValue(distance - 1, 1));
    const distanceLengths = new Array(DISTANCES).fill(0);
    for (const [symbol] of splits) distanceLengths[symbol] = 1;
    const distanceCodes = canonicalCodes(distanceLengths);
    const block = {
        codes: canonicalCodes(lengths),
        // A one-bit symbol and its extra bits fit in one code.
        distances: splits.map(
            ([symbol, extra]) =>
                ((extra >> 5) << 6) | (distanceCodes[symbol] & 32) | ((extra & 31) + 1),
        ),
        pairs: null,
        output: new Uint16Array(DRAIN_BYTES + 256),
        at: 0,
        bits: 0,
        count: 0,
    };
    const field = (value, length) => put(block, (value << 5) | length);
    // The last block, with its own codes. Their lengths are written plainly, at four bits each.
    field(0b101, 3);
    field(LITERALS_AND_LENGTHS - 257, 5);
    field(DISTANCES - 1, 5);
    field(15, 4);
    for (let symbol = 0; symbol < 19; symbol++) field(symbol < 3 ? 0 : 4, 3);
    for (const length of [...lengths, ...distanceLengths]) field(reversed(length, 4), 4);
    return block;
}

/** `distance` is 0 or 1, for one of the block's two. */
export function putMatch(block, length, distance) {
    const split = LENGTH_CODES[length];
    put(block, block.codes[END + 1 + split[0]]);
    if (split[1] !== 0) put(block, split[1]);
    put(block, block.distances[distance]);
}

/** Two bytes' codes as one, or 0 if that is too long for `put`. */
function pairCode(codes, pair) {
    const first = codes[pair & 255];
    const second = codes[pair >> 8];
    const length = (first & 31) + (second & 31);
    return length > 16 ? 0 : (((first >> 5) | ((second >> 5) << (first & 31))) << 5) | length;
}

/** Writes bytes as literals, two at a time. They start at an even offset in their buffer. */
export function putBytes(block, bytes) {
    const { codes, output } = block;
    const known = (block.pairs ??= new Int32Array(65536));
    const pairs = new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length >> 1);
    for (let from = 0, end = pairs.length; from < end; from++) {
        // `put`, spelt out.
        let { bits, count, at } = block;
        for (let code; from < end && (code = known[pairs[from]]) !== 0; from++) {
            bits |= (code >> 5) << count;
            if ((count += code & 31) < 16) continue;
            output[at++] = bits;
            bits >>>= 16;
            count -= 16;
        }
        Object.assign(block, { bits, count, at });
        if (from === end) break;
        known[pairs[from]] = pairCode(codes, pairs[from]);
        put(block, codes[pairs[from] & 255]);
        put(block, codes[pairs[from] >> 8]);
    }
    if (bytes.length & 1) put(block, codes[bytes[bytes.length - 1]]);
}

/** Takes the bytes written so far. With `isLast`, it ends the stream. */
export function drain(block, isLast = false) {
    if (isLast) put(block, block.codes[END]);
    block.output[block.at] = block.bits;
    const length = 2 * block.at + (isLast ? Math.ceil(block.count / 8) : 0);
    block.at = 0;
    return new Uint8Array(new Uint8Array(block.output.buffer, 0, length));
}
