import { Refusal } from './Refusal.js';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
// "1,250" is a thousand times more in some countries than in others.
const UNCLEAR_COMMA = /^\s*[+\u2212-]?[1-9]\d{0,2},\d{3}\s*$/;

/** The finite number that someone typed, with a decimal point or comma; otherwise null. */
export function parseNumber(text) {
    const plain = text.trim().replace(',', '.').replace('\u2212', '-');
    const value = DECIMAL.test(plain) && !UNCLEAR_COMMA.test(text) ? Number(plain) : NaN;
    // Adding 0 turns -0 into 0.
    return Number.isFinite(value) ? value + 0 : null;
}

export function requireNumber(text) {
    if (UNCLEAR_COMMA.test(text)) {
        const [whole, fraction] = ['', '.'].map((mark) => text.trim().replace(',', mark));
        throw new Refusal('common.unclearComma', { whole, fraction });
    }
    const value = parseNumber(text);
    if (value === null) throw new Refusal('common.notNumber');
    return value;
}
