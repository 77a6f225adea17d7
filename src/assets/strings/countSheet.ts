export const countSheet = {} as const;
