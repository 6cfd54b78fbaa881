const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const HEADER_BYTES = 24;

/** A PNG's `{ width, height }`, from its header alone, or null for any other file. */
export function pngSize(bytes) {
    if (bytes.length < HEADER_BYTES || SIGNATURE.some((byte, at) => bytes[at] !== byte))
        return null;
    const header = new DataView(bytes.buffer, bytes.byteOffset);
    return { width: header.getUint32(16), height: header.getUint32(20) };
}
