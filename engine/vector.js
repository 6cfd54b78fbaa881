'worklet';

// Three-element arrays, for code that runs once a gesture or a frame. Hot loops use plain numbers.

export const add = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];

export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];

export const times = (a, factor) => [a[0] * factor, a[1] * factor, a[2] * factor];

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a, b) => [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
];

export const length = (a) => Math.sqrt(dot(a, a));

export const normalise = (a) => times(a, 1 / length(a));

export const alongAxis = (axis, amount) => [
    axis === 0 ? amount : 0,
    axis === 1 ? amount : 0,
    axis === 2 ? amount : 0,
];

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const roundFromZero = (value) => (value < 0 ? -Math.round(-value) : Math.round(value));
