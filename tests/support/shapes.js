import { openBoxes, setBlock } from './projects.js';

/** A model of the cells, up to `reach` from `middle`, whose offset from it passes `isInside(x, y, z)`. */
export function openSolid(reach, isInside, middle = [0, 0, 0]) {
    const model = openBoxes();
    model.document.run('place', (edit) => {
        for (let z = -reach; z <= reach; z++) {
            for (let y = -reach; y <= reach; y++) {
                for (let x = -reach; x <= reach; x++) {
                    if (!isInside(x, y, z)) continue;
                    setBlock(
                        edit,
                        model.objectId,
                        x + middle[0],
                        y + middle[1],
                        z + middle[2],
                        model.grey,
                    );
                }
            }
        }
    });
    return model;
}
