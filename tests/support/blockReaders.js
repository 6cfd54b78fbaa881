// Plain readers of exported files. Both give blocks as [x, y, z, colour or name] with Y up.
import { Schematic } from 'prismarine-schematic';

/** Reads what our writer uses of the format: models, each under one translation. */
export function readVoxPlainly(bytes) {
    const file = Buffer.from(bytes);
    const chunks = { SIZE: [], XYZI: [], RGBA: [], nTRN: [] };
    for (let at = 20; at < file.length;) {
        const end = at + 12 + file.readInt32LE(at + 4);
        chunks[file.toString('latin1', at, at + 4)]?.push(file.subarray(at + 12, end));
        at = end;
    }
    const sizes = chunks.SIZE.map((size) => [0, 4, 8].map((at) => size.readInt32LE(at)));
    const blocks = chunks.XYZI.flatMap((records, modelId) => {
        const shift = /(-?\d+) (-?\d+) (-?\d+)$/.exec(chunks.nTRN[modelId + 1].toString('latin1'));
        return Array.from({ length: records.readInt32LE(0) }, (_, at) => {
            const record = records.subarray(4 + 4 * at);
            const [x, y, z] = sizes[modelId].map(
                (side, axis) => record[axis] - Math.floor(side / 2) + Number(shift[axis + 1]),
            );
            return [x, z, -y - 1, chunks.RGBA[0].readUIntBE(4 * (record[3] - 1), 3)];
        });
    });
    return { sizes, blocks };
}

export async function readSchem(bytes) {
    const schematic = await Schematic.read(Buffer.from(bytes));
    const blocks = [];
    await schematic.forEach(
        ({ name }, { x, y, z }) => name !== 'air' && blocks.push([x, y, z, name]),
    );
    return { schematic, blocks };
}
