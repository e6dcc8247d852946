/** Every error code with its HTTP status. The app translates the code. */
export const errorStatuses = {
  // Any route
  invalidInput: 400,
  invalidToken: 401,
  wrongRole: 403,
  notFound: 404,
  payloadTooLarge: 413,
  tooManyRequests: 429,
  internalError: 500,
  serviceUnavailable: 503,

  // Accounts
  invalidCredentials: 401,
  wrongPassword: 400,
  invalidResetCode: 400,
  resetNotAllowed: 409,
  emailTaken: 409,
  tooManyAttempts: 429,

  // Classes and orgs
  unknownJoinCode: 404,
  alreadyJoined: 409,
  classFull: 409,
  classArchived: 409,
  archiveBlockedBySession: 409,
  unknownInviteCode: 404,
  notOrgAdmin: 403,

  // Standards and assessments

  // Sessions and responses

  // Analytics and goals
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const fieldErrorCodes = [
  'required',
  'tooShort',
  'tooLong',
  'tooSmall',
  'tooLarge',
  'tooFewItems',
  'tooManyItems',
  'invalidEmail',
  'invalidCharacter',
  'invalid',
] as const;

export type FieldErrorCode = (typeof fieldErrorCodes)[number];
