/**
 * Completes the report of a tile that the renderer has left bound, or gives null if the context has
 * gone. This waits for the GPU, so on a device it belongs to the JavaScript thread.
 */
export function readTile(gl, { unread: { width, height }, ...report }) {
    const pixels = new Uint8Array(4 * width * height);
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
    // A context that Android has dropped answers nothing.
    return gl.getError() === undefined ? null : { ...report, pixels };
}
