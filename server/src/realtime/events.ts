import type { z } from 'zod';
import {
  classChangedSchema,
  enrollmentChangedSchema,
} from '../modules/classes/schemas.ts';

/** Every event that the server emits. openapi.json publishes this as `ServerEvents`. */
export const serverEventSchemas = {
  classChanged: classChangedSchema,
  enrollmentChanged: enrollmentChangedSchema,
} satisfies Record<string, z.ZodType>;

export type ServerEventName = keyof typeof serverEventSchemas;

export type ServerEventPayload<Name extends ServerEventName> = z.input<
  (typeof serverEventSchemas)[Name]
>;
