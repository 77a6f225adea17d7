export const moveEditor = {} as const;
