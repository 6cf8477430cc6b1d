export const MAX_BLOCK_COUNT = 100;
export const MAX_BLOCKS_PER_DAY = 10;
