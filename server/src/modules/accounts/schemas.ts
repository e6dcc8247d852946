import { z } from 'zod';
import { userRole } from '../../db/schema/index.ts';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  storableStringSchema,
} from '../../http/schemas.ts';
import { limits } from '../../limits.ts';

const roleSchema = z.enum(userRole.enumValues).meta({ id: 'Role' });

const displayNameSchema = createRequiredTextSchema(limits.displayNameMaxLength);

export const emailSchema = createRequiredTextSchema(limits.emailMaxLength)
  .toLowerCase()
  .normalize()
  .check(z.email({ pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/ }));

const existingPasswordSchema = storableStringSchema
  .min(1)
  .max(limits.passwordMaxLength);

const newPasswordSchema = storableStringSchema
  .min(limits.passwordMinLength)
  .max(limits.passwordMaxLength);

export const userSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    displayName: z.string(),
    email: z.string(),
    orgIds: z.array(idSchema),
    hasSavedResetCode: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export const authResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'AuthResult' });

export const registerRequestSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    role: roleSchema,
    displayName: displayNameSchema,
  })
  .meta({ id: 'RegisterRequest' });

export const loginRequestSchema = z
  .object({ email: emailSchema, password: existingPasswordSchema })
  .meta({ id: 'LoginRequest' });

export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
