// Names for the faces as engine/project/lattice.js numbers them. A front faces +z.

export const [RIGHT, LEFT, TOP, BOTTOM, FRONT, BACK] = [0, 1, 2, 3, 4, 5];
export const SIDES = [RIGHT, LEFT, FRONT, BACK];
