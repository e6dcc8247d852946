import type { z } from 'zod';

/** Every event that the server emits. openapi.json publishes this as `ServerEvents`. */
export const serverEventSchemas = {} satisfies Record<string, z.ZodType>;

export type ServerEventName = keyof typeof serverEventSchemas;

export type ServerEventPayload<Name extends ServerEventName> = z.input<
  (typeof serverEventSchemas)[Name]
>;
