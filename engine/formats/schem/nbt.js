import { strToU8 } from 'fflate';

import { joinBytes } from '../../arrays.js';

// Minecraft's big-endian tags. Each function gives a list of byte arrays, so that a large payload
// is never copied. Names are ASCII.

const TAG = { end: 0, short: 2, int: 3, byteArray: 7, compound: 10, intArray: 11 };

const bigEndian = (value, length) =>
    new Uint8Array(length).map((_, at) => value >> (8 * (length - 1 - at)));

const head = (type, name) => joinBytes([[type], bigEndian(name.length, 2), strToU8(name)]);

export const short = (name, value) => [head(TAG.short, name), bigEndian(value, 2)];

export const int = (name, value) => [head(TAG.int, name), bigEndian(value, 4)];

export const byteArray = (name, bytes) => [
    head(TAG.byteArray, name),
    bigEndian(bytes.length, 4),
    bytes,
];

export const intArray = (name, values) => [
    head(TAG.intArray, name),
    ...[values.length, ...values].map((value) => bigEndian(value, 4)),
];

export const compound = (name, tags) => [
    head(TAG.compound, name),
    ...tags.flat(),
    new Uint8Array([TAG.end]),
];
