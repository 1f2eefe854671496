export type * from '../data/generated/types.gen';
export * from '../data/generated/zod.gen';
