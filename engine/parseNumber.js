import { Refusal } from './Refusal.js';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** The finite number that someone typed, with a decimal point or comma; otherwise null. */
export function parseNumber(text) {
    const plain = text.trim().replace(',', '.').replace('\u2212', '-');
    const value = DECIMAL.test(plain) ? Number(plain) : NaN;
    // Adding 0 turns -0 into 0.
    return Number.isFinite(value) ? value + 0 : null;
}

export function requireNumber(text) {
    const value = parseNumber(text);
    if (value === null) throw new Refusal('common.notNumber');
    return value;
}
