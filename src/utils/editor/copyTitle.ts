import { i18next } from '../../i18n';
import { limits } from '../../services/api';
import { truncateText } from '../text';

/** Adds "(copy)", shortening `title` so that the result stays within the limit. */
export function getCopyTitle(title: string): string {
  const suffix = ` ${i18next.t('assessments:copySuffix')}`;
  const maxLength = limits.assessmentTitleMaxLength - suffix.length;
  return truncateText(title.trim(), maxLength) + suffix;
}
