export const importClips = {} as const;
