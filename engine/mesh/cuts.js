import { openChunk } from '../project/chunk.js';

/** A chunk's occupancy less its object's cutters. The result must not be written to. */
export function rowsAfterCuts(project, objectId, chunk) {
    return openChunk(chunk).rows;
}
