import type { Schemas } from '../../../services/api';
import { hasUnsavedEdits, type Draft } from '../../../store/drafts';
import type { AssessmentFilters, Tag } from '../../../utils/assessments';
import { listTags } from '../../../utils/editor/values';

type Summary = Schemas['AssessmentSummary'];

export interface LibraryItem extends Pick<
  Summary,
  'id' | 'title' | 'format' | 'kind' | 'questionCount' | 'shareScope'
> {
  standards: Tag[];
  /** Present while this device has unsaved edits. */
  draft?: Draft;
}

function toLibraryItem(draft: Draft, untitledLabel: string): LibraryItem {
  const { title, format, kind, shareScope, questions } = draft.values;
  return {
    id: draft.id,
    title: title?.trim() || untitledLabel,
    format,
    kind,
    shareScope,
    questionCount: questions.length,
    standards: listTags(draft.values),
    draft,
  };
}

function matchesQuery(
  { title, standards }: LibraryItem,
  query: string,
): boolean {
  const text = [title, ...standards.flatMap(tag => [tag.code, tag.description])]
    .join(' ')
    .toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every(word => text.includes(word));
}

/** The matching drafts, newest first, then the server's other matches. */
export function listLibraryItems(
  summaries: Summary[],
  drafts: Draft[],
  { query = '', format, kind }: AssessmentFilters,
  untitledLabel: string,
): LibraryItem[] {
  const draftItems = drafts
    .filter(hasUnsavedEdits)
    .map(draft => toLibraryItem(draft, untitledLabel));
  const draftIds = new Set(draftItems.map(item => item.id));
  const matchedIds = new Set(summaries.map(summary => summary.id));
  const matchingDraftItems = draftItems
    .filter(
      item =>
        (!format || item.format === format) && (!kind || item.kind === kind),
    )
    .filter(item => matchedIds.has(item.id) || matchesQuery(item, query));
  return [
    ...matchingDraftItems.reverse(),
    ...summaries.filter(summary => !draftIds.has(summary.id)),
  ];
}
