import { byNearness } from './sceneState.js';

const RESORT_MS = 500;

/** A set of render chunks that hands out the nearest first. */
export function createBacklog(state) {
    const members = new Set();
    // Furthest first. It may still hold render chunks that have left.
    let order = [];
    let isSorted = true;
    let sortedFor = { eye: null, at: 0 };

    return {
        size: () => members.size,
        has: (renderChunk) => members.has(renderChunk),
        delete: (renderChunk) => members.delete(renderChunk),
        add(renderChunk) {
            members.add(renderChunk);
            isSorted = false;
        },
        take() {
            const hasMoved = sortedFor.eye !== state.eye && Date.now() > sortedFor.at + RESORT_MS;
            if (!isSorted || hasMoved) {
                order = byNearness(state, [...members]).reverse();
                isSorted = true;
                sortedFor = { eye: state.eye, at: Date.now() };
            }
            let renderChunk = order.pop();
            while (!members.delete(renderChunk)) renderChunk = order.pop();
            return renderChunk;
        },
    };
}
