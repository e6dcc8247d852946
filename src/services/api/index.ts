export * from './ApiError';
export * from './client';
export * from './generated/limits';
export type * from './types';
