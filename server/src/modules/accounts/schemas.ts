import { z } from 'zod';
import { resetCodeSource, userRole } from '../../db/schema/index.ts';
import {
  createListSchema,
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

export const updateUserRequestSchema = z
  .object({ displayName: displayNameSchema })
  .meta({ id: 'UpdateUserRequest' });

export const changePasswordRequestSchema = z
  .object({
    currentPassword: existingPasswordSchema,
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'ChangePasswordRequest' });

export const passwordConfirmationSchema = z
  .object({ password: existingPasswordSchema })
  .meta({ id: 'PasswordConfirmation' });

export const resetPasswordRequestSchema = z
  .object({
    email: emailSchema,
    resetCode: createRequiredTextSchema(limits.resetCodeMaxLength),
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'ResetPasswordRequest' });

export const resetCodeSchema = z
  .object({ resetCode: z.string(), expiresAt: instantSchema.nullable() })
  .meta({ id: 'ResetCode' });

export const resetPermissionSchema = z
  .object({
    teacherId: idSchema,
    teacherName: z.string(),
    isAllowed: z.boolean(),
  })
  .meta({ id: 'ResetPermission' });

export const resetPermissionListSchema = createListSchema(
  'ResetPermissionList',
  resetPermissionSchema,
);

export const resetPermissionRequestSchema = z
  .object({ isAllowed: z.boolean() })
  .meta({ id: 'ResetPermissionRequest' });

export const passwordResetSchema = z
  .object({
    id: idSchema,
    source: z.enum(resetCodeSource.enumValues).meta({ id: 'ResetCodeSource' }),
    /** Null unless a teacher whose account still exists issued the code. */
    issuerName: z.string().nullable(),
    resetAt: instantSchema,
  })
  .meta({ id: 'PasswordReset' });

export const passwordResetListSchema = createListSchema(
  'PasswordResetList',
  passwordResetSchema,
);

export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
