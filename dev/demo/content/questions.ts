export interface DemoQuestion {
  type: 'mc' | 'tf' | 'numeric' | 'text';
  prompt: string;
  choices: string[];
  correct: string | null;
  /** What students answer when they are wrong or the question is unscored, most common first. */
  otherAnswers: string[];
  explanation: string | null;
}

export interface DemoAssessment {
  title: string;
  format: 'launch' | 'exitTicket' | 'poll' | 'quiz' | 'exam';
  questions: (DemoQuestion & { standardCode: string })[];
}

type Answer = string | number;

function buildQuestion(
  type: DemoQuestion['type'],
  prompt: string,
  answers: Answer[],
  explanation?: string,
): DemoQuestion {
  const [correct = null, ...otherAnswers] = new Set(answers.map(String));
  return {
    type,
    prompt,
    choices: [],
    correct,
    otherAnswers,
    explanation: explanation ?? null,
  };
}

// In each builder, `answers` starts with the correct answer.

export function buildChoiceQuestion(
  prompt: string,
  answers: Answer[],
  explanation?: string,
): DemoQuestion {
  const choices = [...new Set(answers.map(String))];
  // The rotation varies the correct letter from question to question.
  const offset = prompt.length % choices.length;
  return {
    ...buildQuestion('mc', prompt, answers, explanation),
    choices: [...choices.slice(offset), ...choices.slice(0, offset)],
  };
}

export const buildNumericQuestion = (
  prompt: string,
  answers: Answer[],
  explanation?: string,
) => buildQuestion('numeric', prompt, answers, explanation);

export const buildTextQuestion = (
  prompt: string,
  answers: Answer[],
  explanation?: string,
) => buildQuestion('text', prompt, answers, explanation);

export const buildTrueFalseQuestion = (
  prompt: string,
  isTrue: boolean,
  explanation?: string,
) => buildQuestion('tf', prompt, [`${isTrue}`, `${!isTrue}`], explanation);

export const tagQuestions = (standardCode: string, questions: DemoQuestion[]) =>
  questions.map(question => ({ ...question, standardCode }));
