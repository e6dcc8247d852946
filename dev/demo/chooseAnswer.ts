import type { DemoQuestion } from './content/questions';

/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/** A Lehmer generator, so that every developer gets the same demo data. */
export function createSeededRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function chooseAnswer(
  { correct, otherAnswers }: Pick<DemoQuestion, 'correct' | 'otherAnswers'>,
  correctProbability: number,
  random: Random,
): string {
  if (correct !== null && random() < correctProbability) {
    return correct;
  }
  // Squaring favors the first answers, which are the common misconceptions.
  const index = Math.floor(random() ** 2 * otherAnswers.length);
  return otherAnswers[index] ?? correct ?? 'I’m not sure';
}
