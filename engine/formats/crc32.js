// The checksum of PNG and zip, by slicing-by-4: with no JIT, a word costs little more than a byte.

const TABLES = new Int32Array(1024);
for (let at = 0; at < 256; at++) {
    let crc = at;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
    TABLES[at] = crc;
}
for (let at = 256; at < 1024; at++) {
    TABLES[at] = TABLES[TABLES[at - 256] & 255] ^ (TABLES[at - 256] >>> 8);
}
const [FOURTH, THIRD, SECOND, FIRST] = [0, 256, 512, 768].map((at) =>
    TABLES.subarray(at, at + 256),
);

/** Carries on the checksum `before` over `bytes`, which start at a multiple of four in their buffer. */
export function crc32(bytes, before = 0) {
    const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
    const [first, second, third, fourth] = [FIRST, SECOND, THIRD, FOURTH];
    let crc = ~before;
    for (let at = 0, end = words.length; at < end; at++) {
        crc ^= words[at];
        crc =
            first[crc & 255] ^
            second[(crc >> 8) & 255] ^
            third[(crc >> 16) & 255] ^
            fourth[crc >>> 24];
    }
    for (let at = words.length * 4; at < bytes.length; at++) {
        crc = fourth[(crc ^ bytes[at]) & 255] ^ (crc >>> 8);
    }
    return ~crc;
}
