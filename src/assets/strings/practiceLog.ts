export const practiceLog = {} as const;
