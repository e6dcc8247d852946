function generateHex(length: number): string {
  return Array.from({ length }, () =>
    Math.floor(Math.random() * 16).toString(16),
  ).join('');
}

/** A version 4 UUID that is unique but not secret: Hermes has no `crypto`. */
export function generateId(): string {
  return [
    generateHex(8),
    generateHex(4),
    `4${generateHex(3)}`,
    `8${generateHex(3)}`,
    generateHex(12),
  ].join('-');
}
