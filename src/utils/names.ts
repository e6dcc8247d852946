export function splitName(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

/** The first code point, so that an emoji or a rare letter is not cut in half. */
function getInitial(word: string): string {
  return ([...word][0] ?? '').toUpperCase();
}

export function getInitials(displayName: string): string {
  const words = splitName(displayName);
  const outerWords = [...words.slice(0, 1), ...words.slice(1).slice(-1)];
  return outerWords.map(getInitial).join('');
}
