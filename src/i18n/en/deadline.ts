export const deadline = {} as const;
