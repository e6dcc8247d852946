import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { i18next } from '../../../i18n';
import { getErrorText, getFieldErrorText } from '../../../i18n/errorText';
import { ApiError } from '../../../services/api';
import { useIsOnline } from '../../../store/connectionStore';
import { isAwaitingChoice, type Draft } from '../../../store/drafts';
import { ConflictSheet } from './ConflictSheet';
import { DeletedSheet } from './DeletedSheet';

/** Names the question of a refused field, whose path is like `questions.2.prompt`. */
function getSaveErrorText(error: unknown): string {
  const [field] = error instanceof ApiError ? Object.entries(error.fields) : [];
  if (!field) {
    return getErrorText(error);
  }
  const [name, index] = field[0].split('.');
  const text = getFieldErrorText(field[1]);
  return name === 'questions' && index
    ? `${i18next.t('questionNumber', { number: Number(index) + 1 })}: ${text}`
    : text;
}

/** Says why a complete assessment is not saved, and offers the choice that a conflict or a deletion needs. */
export function SaveProblem({ draft }: { draft: Draft }) {
  const { t } = useTranslation('editor');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [isPostponed, setIsPostponed] = useState(false);
  const { conflict, isDeleted = false, saveError } = draft;
  const canAsk = isFocused && !isPostponed;
  return (
    <>
      {Boolean(saveError) && isOnline && (
        <Notice
          message={t('saveFailed', { reason: getSaveErrorText(saveError) })}
        />
      )}
      {isAwaitingChoice(draft) && (
        <Button
          label={t(isDeleted ? 'deleted.choose' : 'conflict.choose')}
          onPress={() => setIsPostponed(false)}
        />
      )}
      <ConflictSheet
        draft={draft}
        isVisible={canAsk && conflict !== undefined}
        onClose={() => setIsPostponed(true)}
      />
      <DeletedSheet
        draft={draft}
        isVisible={canAsk && isDeleted}
        onClose={() => setIsPostponed(true)}
      />
    </>
  );
}
