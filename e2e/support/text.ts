/** Returns exactly `length` characters of long words, starting with `prefix`. */
export function buildText(prefix: string, length: number) {
  return (
    `${prefix} `.padEnd(length - 1, 'interdisciplinary mathematics ') + 's'
  );
}
