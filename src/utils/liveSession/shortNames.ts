import { splitName } from '../names';
import type { SessionStudent } from './types';

export interface ShortName {
  firstName: string;
  /** Empty unless a classmate has the same first name. A tile never truncates it. */
  suffix: string;
}

const MAX_SUFFIX_LENGTH = 3;

/** Also reads the roster form "Muñoz, José". */
function parseName(displayName: string) {
  const isLastNameFirst = /^\S+,\s*\S/.test(displayName);
  const [firstName = '', ...otherNames] = splitName(
    isLastNameFirst
      ? displayName.replace(/^(\S+),(.*)$/, '$2 $1')
      : displayName,
  );
  return { firstName, lastName: otherNames.at(-1) ?? '' };
}

function isSameText(a: string, b: string) {
  return a.toLowerCase() === b.toLowerCase();
}

function getPrefix(text: string, length: number) {
  return [...text].slice(0, length).join('');
}

/** The shortest start of the last name that no other name in the list has. */
function findUniquePrefix(lastName: string, otherLastNames: string[]) {
  for (let length = 1; length <= MAX_SUFFIX_LENGTH; length++) {
    const prefix = getPrefix(lastName, length);
    const isUnique = !otherLastNames.some(otherName =>
      isSameText(getPrefix(otherName, length), prefix),
    );
    if (isUnique) {
      return prefix;
    }
  }
  return null;
}

/** A distinct short name for each student: "Ava", "Sam K.", "Sam Ri.", "Lee 2". */
export function getShortNames(students: SessionStudent[]) {
  const names = students.map(student => ({
    student,
    ...parseName(student.displayName),
  }));
  return names.map(name => {
    const { student, firstName, lastName } = name;
    const matches = names.filter(other =>
      isSameText(other.firstName, firstName),
    );
    if (matches.length === 1) {
      return { student, firstName, suffix: '' };
    }
    const prefix = findUniquePrefix(
      lastName,
      matches.filter(other => other !== name).map(other => other.lastName),
    );
    const suffix =
      prefix === null
        ? String(matches.indexOf(name) + 1)
        : prefix && `${prefix}.`;
    return { student, firstName, suffix };
  });
}

export function formatShortName({ firstName, suffix }: ShortName): string {
  return `${firstName} ${suffix}`.trim();
}
