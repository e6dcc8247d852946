export interface AnswerFormat {
  type: 'mc' | 'tf' | 'numeric' | 'text';
  choices: readonly string[];
  requiresExactForm: boolean;
}

/** A teacher's verdict on one distinct answer. It takes precedence over `correctAnswer`. */
export interface ScoreOverride {
  normalizedAnswer: string;
  /** One spelling of `normalizedAnswer`, for display. */
  answer: string;
  isCorrect: boolean;
}

export interface ScoringRules extends AnswerFormat {
  correctAnswer: string | null;
  acceptedAnswers: readonly string[];
  /** A number in any notation that `parseNumber` accepts; null means 0. */
  tolerance: string | null;
  points: number;
  scoreOverrides: readonly ScoreOverride[];
}

export interface AnswerResult {
  /** Null when the question is unscored. */
  isCorrect: boolean | null;
  score: number;
}
