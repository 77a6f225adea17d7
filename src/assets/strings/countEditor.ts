export const countEditor = {} as const;
