import { i18next } from '.';

const dateFormats = {
  /** Jan 12 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 12, 2027 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Tuesday, January 12 */
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** 9:41 AM */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats an instant in the device's time zone. Parse a calendar date with moment first. */
export function formatDate(
  instant: Date | string,
  format: keyof typeof dateFormats = 'short',
): string {
  return new Date(instant).toLocaleString(
    i18next.language,
    dateFormats[format],
  );
}

/** A dash stands for a percentage with nothing to divide by. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${Math.round(percent)}%`;
}
