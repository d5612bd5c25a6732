export const sops = {} as const;
