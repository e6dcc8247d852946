import { i18next } from '../i18n';

/** "3" and "4B" become "Period 3" and "Period 4B"; words such as "Block A" stay as typed. */
function formatPeriod(period: string): string {
  return /^(\d{1,2}[a-z]?|[a-z])$/i.test(period)
    ? i18next.t('classes:periodNumber', { period })
    : period;
}

/** The period, if the class has one, followed by `detail`. */
export function describeClass(period: string | null, detail: string): string {
  return period === null ? detail : `${formatPeriod(period)} · ${detail}`;
}

/** Makes a screen reader say each character instead of trying to pronounce a word. */
export function spellCode(code: string): string {
  return [...code].join(' ');
}
