import { startSlice } from '../jobs.js';
import { packChunk } from './chunk.js';

// Whatever opens chunks (meshing, picking, export), the oldest are packed again past this many.
const MOST_OPEN = 768;
const INTERVAL_MS = 250;

export function startPacker(document) {
    // In the order that they were first seen open.
    let open = new Set();

    function packOldest() {
        if (document.openEdit() !== null) return;
        const now = new Set();
        document.project.volumes.forEach(({ chunks }) =>
            chunks.forEach((chunk) => chunk.rows !== null && now.add(chunk)),
        );
        open = new Set([...[...open].filter((chunk) => now.has(chunk)), ...now]);
        const isOver = startSlice();
        for (const chunk of open) {
            if (open.size <= MOST_OPEN || isOver()) break;
            packChunk(chunk);
            open.delete(chunk);
        }
    }

    const timer = setInterval(packOldest, INTERVAL_MS);
    return { stop: () => clearInterval(timer) };
}
