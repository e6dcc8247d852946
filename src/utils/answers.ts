import { i18next } from '../i18n';

/** The part of a question that decides how it is answered. */
export interface AnswerFormat {
  type: 'mc' | 'tf' | 'numeric' | 'text';
  choices: readonly string[];
}

export interface AnswerOption {
  /** What the API stores. */
  value: string;
  label: string;
  letter: string;
}

export function getChoiceLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

export function isTypedAnswer({ type }: AnswerFormat): boolean {
  return type === 'numeric' || type === 'text';
}

/** Empty for a question whose answer is typed. */
export function getAnswerOptions(format: AnswerFormat): AnswerOption[] {
  if (format.type === 'tf') {
    return (['true', 'false'] as const).map(value => {
      const label = i18next.t(`booleans.${value}`);
      return { value, label, letter: label.charAt(0) };
    });
  }
  const choices = format.type === 'mc' ? format.choices : [];
  return choices.map((value, index) => ({
    value,
    label: value,
    letter: getChoiceLetter(index),
  }));
}

export function findAnswerOption(format: AnswerFormat, answer: string) {
  return getAnswerOptions(format).find(option => option.value === answer);
}

/** The text to display for a stored answer or correct answer. */
export function formatAnswer(format: AnswerFormat, answer: string): string {
  return findAnswerOption(format, answer)?.label ?? answer;
}
