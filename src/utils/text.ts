/** The first `maxLength` UTF-16 units, without the first half of an emoji that the cut would split. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
