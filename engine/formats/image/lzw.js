// GIF's LZW over 8-bit symbols, with codes of 9 to 12 bits.

export const MINIMUM_CODE_SIZE = 8;

const CLEAR = 256;
const END = 257;
const FIRST_CODE = 258;
const CODE_LIMIT = 4096;

/** Encodes one image after another: `pushRun` its symbols in order, then `finish`. */
export function createLzw(mostSymbols) {
    // By `code << 8 | symbol`: the code of that longer string, or 0.
    const longer = new Uint16Array(CODE_LIMIT * 256);
    const keyByCode = new Int32Array(CODE_LIMIT);
    // By symbol: the codes of that symbol once, twice, three times and so on, and how many there are.
    const repeats = Array.from({ length: 256 }, (_, symbol) => [symbol]);
    const repeatCounts = new Uint16Array(256).fill(1);
    const output = new Uint8Array(Math.ceil(mostSymbols * 1.51) + 8);
    let nextCode = FIRST_CODE;
    let codeSize = MINIMUM_CODE_SIZE + 1;
    let current = -1;
    let length = 0;
    let bits = 0;
    let bitCount = 0;

    function write(code) {
        bits |= code << bitCount;
        for (bitCount += codeSize; bitCount >= 8; bitCount -= 8) {
            output[length++] = bits;
            bits >>= 8;
        }
    }

    function forgetStrings() {
        for (let code = FIRST_CODE; code < nextCode; code++) longer[keyByCode[code]] = 0;
        repeatCounts.fill(1);
        nextCode = FIRST_CODE;
        codeSize = MINIMUM_CODE_SIZE + 1;
    }

    function writeString(code) {
        write(code);
        if (nextCode === 1 << codeSize && nextCode < CODE_LIMIT) codeSize++;
    }

    /** Writes the string that `symbol` does not lengthen, and gives the code of the next. */
    function endString(code, symbol) {
        writeString(code);
        if (nextCode < CODE_LIMIT) {
            const codes = repeats[symbol];
            if (codes[repeatCounts[symbol] - 1] === code) codes[repeatCounts[symbol]++] = nextCode;
            const key = (code << 8) | symbol;
            keyByCode[nextCode] = key;
            longer[key] = nextCode++;
        } else {
            write(CLEAR);
            forgetStrings();
        }
        return symbol;
    }

    function pushRun(symbol, count) {
        let code = current;
        let left = count;
        if (code < 0) {
            write(CLEAR);
            code = symbol;
            left--;
        }
        for (; left > 0; left--) {
            // Renders are mostly flat colour, so leaping over the known repeats saves most look-ups.
            if (code === symbol && left > 1) {
                const known = repeatCounts[symbol];
                const leap = (known < left ? known : left) - 1;
                code = repeats[symbol][leap];
                left -= leap;
            }
            code = longer[(code << 8) | symbol] || endString(code, symbol);
        }
        current = code;
    }

    /** The image's code stream, valid until the next push. */
    function finish() {
        writeString(current);
        write(END);
        if (bitCount > 0) output[length++] = bits;
        const stream = output.subarray(0, length);
        forgetStrings();
        current = -1;
        length = bits = bitCount = 0;
        return stream;
    }

    return { pushRun, finish };
}
