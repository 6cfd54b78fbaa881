import { byNearness } from './stock.js';

const RESORT_MS = 500;

/** A set of pieces that hands out the nearest first. */
export function createBacklog(stock) {
    const members = new Set();
    // Furthest first. It may still hold pieces that have left.
    let order = [];
    let isSorted = true;
    let sortedFor = { eye: null, at: 0 };

    return {
        size: () => members.size,
        has: (piece) => members.has(piece),
        delete: (piece) => members.delete(piece),
        add(piece) {
            members.add(piece);
            isSorted = false;
        },
        take() {
            const hasMoved = sortedFor.eye !== stock.eye && Date.now() > sortedFor.at + RESORT_MS;
            if (!isSorted || hasMoved) {
                order = byNearness(stock, [...members]).reverse();
                isSorted = true;
                sortedFor = { eye: stock.eye, at: Date.now() };
            }
            let piece = order.pop();
            while (!members.delete(piece)) piece = order.pop();
            return piece;
        },
    };
}
