import type { z } from 'zod';
import {
  classChangedSchema,
  enrollmentChangedSchema,
} from '../modules/classes/schemas.ts';
import { flagEventSchemas } from '../modules/flags/schemas.ts';
import { responseEventSchemas } from '../modules/responses/schemas.ts';
import { sessionEventSchemas } from '../modules/sessions/eventSchemas.ts';

/** Every event that the server emits. openapi.json publishes this as `ServerEvents`. */
export const serverEventSchemas = {
  classChanged: classChangedSchema,
  enrollmentChanged: enrollmentChangedSchema,
  ...sessionEventSchemas,
  ...responseEventSchemas,
  ...flagEventSchemas,
} satisfies Record<string, z.ZodType>;

export type ServerEventName = keyof typeof serverEventSchemas;

export type ServerEventPayload<Name extends ServerEventName> = z.input<
  (typeof serverEventSchemas)[Name]
>;
