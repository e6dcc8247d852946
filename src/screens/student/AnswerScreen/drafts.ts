import type { StudentQuestion } from '../../../utils/studentSnapshot';

/** What the student has entered, by question id, so that it also survives a repeat of the question. */
export type Drafts = Partial<Record<string, string>>;

/** The draft, if it is not blank and differs from the stored answer. */
export function getUnsentAnswer(
  { id, response }: StudentQuestion,
  drafts: Drafts,
): string | undefined {
  const answer = drafts[id]?.trim();
  return answer && answer !== response?.answer ? answer : undefined;
}

/** Drops the drafts that the server now holds. Returns `drafts` itself if there are none. */
export function removeStoredDrafts(
  questions: StudentQuestion[],
  drafts: Drafts,
): Drafts {
  const storedIds = questions
    .filter(({ id, response }) => response && drafts[id] === response.answer)
    .map(({ id }) => id);
  return storedIds.length === 0
    ? drafts
    : Object.fromEntries(
        Object.entries(drafts).filter(([id]) => !storedIds.includes(id)),
      );
}
