import { i18next } from '../../i18n';
import { limits } from '../../services/api';

/** Adds "(copy)", shortening `title` so that the result stays within the limit. */
export function getCopyTitle(title: string): string {
  const suffix = ` ${i18next.t('assessments:copySuffix')}`;
  const start = title
    .trim()
    .slice(0, limits.assessmentTitleMaxLength - suffix.length)
    // The cut may have split an emoji's surrogate pair.
    .replace(/[\uD800-\uDBFF]$/, '');
  return start + suffix;
}
