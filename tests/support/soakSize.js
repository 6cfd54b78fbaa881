/** A soak's default count, times SOAK_SCALE: 10 runs ten times as much. */
export const scaled = (count) => Math.ceil(count * Number(process.env.SOAK_SCALE ?? 1));
