// Far above real files: MagicaVoxel's largest model has 17 million cells.

export const VOX_FILE_LIMIT = 256 * 2 ** 20;
export const FILE_CHUNK_LIMIT = 1000000;
export const NESTING_LIMIT = 64;
export const INSTANCE_LIMIT = 50000;
export const PLACED_BLOCK_LIMIT = 200000000;

/** Of the 32x32x32 chunks that placed models can reach. Scattered blocks cost one each. */
export const PLACED_CHUNK_LIMIT = 500000;

/** At four bytes a block, this keeps an exported file small enough to import. */
export const EXPORT_BLOCK_LIMIT = 60000000;

export const MODEL_SIDE = 256;
export const COLOUR_LIMIT = 255;
