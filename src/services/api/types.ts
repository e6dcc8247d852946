import type { components } from './generated/schema';

export type Schemas = components['schemas'];
export type User = Schemas['User'];
export type ServerEvents = Schemas['ServerEvents'];
