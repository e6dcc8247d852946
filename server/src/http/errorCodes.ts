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
  targetCodeTaken: 409,
  assessmentConflict: 409,
  assessmentLive: 409,

  // Sessions and responses
  removedFromClass: 404,
  assessmentEmpty: 409,
  liveSessionExists: 409,
  sessionNotLive: 409,
  sessionStillLive: 409,
  sessionFull: 409,
  questionRunClosed: 409,
  questionUnscored: 409,
  sourceQuestionMissing: 409,
  acceptedAnswersFull: 409,

  // Analytics and goals
  tooManyGoals: 409,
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
  'invalidRange',
  'invalidNumber',
  'duplicate',
  'invalid',
  'notAChoice',
] as const;

export type FieldErrorCode = (typeof fieldErrorCodes)[number];
