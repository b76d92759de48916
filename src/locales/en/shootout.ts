export const shootout = {} as const;
