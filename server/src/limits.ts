const MINUTE_SECONDS = 60;

/** Every limit of the API. openapi.json publishes this object as `x-limits`. */
export const limits = {
  emailMaxLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  displayNameMaxLength: 60,
  classNameMaxLength: 60,
  subjectMaxLength: 60,
  periodMaxLength: 30,
  orgNameMaxLength: 60,
  joinCodeLength: 6,
  inviteCodeLength: 8,
  typedCodeMaxLength: 40,
  targetCodeMaxLength: 30,
  targetDescriptionMaxLength: 200,
  assessmentTitleMaxLength: 120,
  promptMaxLength: 1000,
  explanationMaxLength: 1000,
  choiceMaxLength: 200,
  acceptedAnswerMaxLength: 200,
  answerMaxLength: 500,
  numericAnswerMaxLength: 40,
  flagNoteMaxLength: 280,
  searchQueryMaxLength: 200,
  minChoices: 2,
  maxChoices: 6,
  minPoints: 1,
  maxPoints: 100,
  maxTolerance: 1e15,
  minTargetPct: 1,
  maxTargetPct: 100,
  maxQuestionsPerAssessment: 100,
  maxQuestionsPerSession: 150,
  maxStandardsPerQuestion: 10,
  maxAcceptedAnswers: 10,
  maxStudentsPerClass: 300,
  requestBodyMaxBytes: 1024 * 1024,
  tokenIdleDays: 90,
  resetCodeMaxLength: 60,
  issuedResetCodeMinutes: 15,
  operatorResetCodeHours: 24,
  sessionMaxHours: 3,
  minMasteryQuestions: 3,
  recentMasteryQuestions: 5,
  maxGoalsPerStudent: 100,
} as const;

export const rateLimits = {
  /** Per email. */
  failedPasswords: { maxCount: 10, windowSeconds: 15 * MINUTE_SECONDS },
  /** Per email. */
  failedResetCodes: { maxCount: 10, windowSeconds: 15 * MINUTE_SECONDS },
  /** Per account; join codes and invite codes share the count. */
  failedJoinCodes: { maxCount: 20, windowSeconds: 10 * MINUTE_SECONDS },
  /** Per student. */
  answers: { maxCount: 120, windowSeconds: MINUTE_SECONDS },
  /** Per client address, which a whole school may share. */
  authRequests: { maxCount: 5000, windowSeconds: 10 * MINUTE_SECONDS },
} as const;
