// A grid of labels is `{ labels, width, height }`: a whole number a cell from the top left, where 0
// is blank. These run over every cell of a full screen, so their loops make no calls.

/** Marks with 1 the cells that are joined to any of `seeds`, by a scanline flood fill. */
export function joinedCells({ labels, width }, seeds) {
    const count = labels.length;
    const joined = new Uint8Array(count);
    const stack = [...seeds];
    while (stack.length > 0) {
        let from = stack.pop();
        if (joined[from] === 1) continue;
        const rowStart = from - (from % width);
        let to = from + 1;
        while (from > rowStart && labels[from - 1] !== 0) from--;
        while (to < rowStart + width && labels[to] !== 0) to++;
        joined.fill(1, from, to);
        for (let shift = -width; shift <= width; shift += 2 * width) {
            if (from + shift < 0 || from + shift >= count) continue;
            for (let cell = from + shift, wasOpen = false; cell < to + shift; cell++) {
                const isOpen = joined[cell] === 0 && labels[cell] !== 0;
                if (isOpen && !wasOpen) stack.push(cell);
                wasOpen = isOpen;
            }
        }
    }
    return joined;
}

/** Calls `onBorder(line, from, to)` for each stretch of a grid line that parts two labels. */
function scanLines(labels, lines, length, lineStep, step, onBorder) {
    for (let line = 0; line <= lines; line++) {
        let from = -1;
        for (let at = 0, cell = line * lineStep; at < length; at++, cell += step) {
            const before = line > 0 ? labels[cell - lineStep] : 0;
            if (before !== (line < lines ? labels[cell] : 0)) {
                if (from < 0) from = at;
            } else if (from >= 0) {
                onBorder(line, from, at);
                from = -1;
            }
        }
        if (from >= 0) onBorder(line, from, length);
    }
}

/** The lines between cells whose labels differ, as a flat list of x1, y1, x2, y2. */
export function bordersOf({ labels, width, height }) {
    const borders = [];
    scanLines(labels, height, width, width, 1, (y, from, to) => borders.push(from, y, to, y));
    scanLines(labels, width, height, 1, width, (x, from, to) => borders.push(x, from, x, to));
    return borders;
}
