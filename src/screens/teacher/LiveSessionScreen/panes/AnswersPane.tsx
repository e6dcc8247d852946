import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnswerDistribution } from '../../../../components/AnswerDistribution';
import { Button } from '../../../../components/Button';
import { ScoringActions } from '../../../../components/ScoringActions';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { TileStateIcon } from '../../../../components/TileStateIcon';
import { useRunTiles } from '../../../../hooks/queries/useTeacherSnapshot';
import { spacing } from '../../../../theme';
import { getStudentIds } from '../../../../utils/liveSession/responseGroups';
import {
  formatShortName,
  getShortNames,
} from '../../../../utils/liveSession/shortNames';
import type { Tile } from '../../../../utils/liveSession/types';
import type { PaneProps, QuestionView } from '../types';
import { PaneScroll } from './PaneScroll';
import { RunComparison } from './RunComparison';

const MAX_LISTED_NAMES = 5;

/** "Waiting for Camila, Emma, Jonah and Sam" */
function WaitingLine({ view, tiles }: { view: QuestionView; tiles: Tile[] }) {
  const { t } = useTranslation('live');
  const { students } = view.outline;
  const shortNames = useMemo(() => getShortNames(students), [students]);
  const waitingIds = new Set(getStudentIds(tiles, 'waiting'));
  const names = shortNames
    .filter(({ student }) => waitingIds.has(student.id))
    .map(formatShortName);
  if (names.length === 0) {
    return null;
  }
  const hiddenCount = names.length - (MAX_LISTED_NAMES - 1);
  const items =
    names.length > MAX_LISTED_NAMES
      ? [
          ...names.slice(0, MAX_LISTED_NAMES - 1),
          t('answers.others', { count: hiddenCount }),
        ]
      : names;
  const last = items.at(-1);
  const list =
    items.length > 1
      ? t('answers.list', { first: items.slice(0, -1).join(', '), last })
      : last;
  const isOpen = view.run?.state === 'open';
  return (
    <Row gap="sm" style={styles.waiting}>
      <TileStateIcon state="waiting" size={17} />
      <Text variant="caption" isSecondary style={styles.names}>
        {t(isOpen ? 'answers.waitingFor' : 'answers.noAnswerFrom', { list })}
      </Text>
    </Row>
  );
}

export function AnswersPane({
  view,
  header,
  onSelectStudent,
  onRepeat,
}: PaneProps) {
  const { t } = useTranslation('live');
  const { outline, question, run } = view;
  const tiles = useRunTiles(outline.session.id, run?.id);
  return (
    <PaneScroll key={question.id} header={header}>
      {run && run.runNumber > 1 && <RunComparison view={view} tiles={tiles} />}
      <AnswerDistribution
        outline={outline}
        question={question}
        tiles={tiles}
        onSelectStudent={onSelectStudent}
      />
      <WaitingLine view={view} tiles={tiles} />
      {run?.state === 'open' && (
        <Button
          size="small"
          variant="secondary"
          icon={Repeat}
          label={t('actions.repeat')}
          onPress={() => onRepeat(run.id)}
        />
      )}
      <ScoringActions sessionId={outline.session.id} question={question} />
    </PaneScroll>
  );
}

const styles = StyleSheet.create({
  waiting: { paddingHorizontal: spacing.xs },
  names: { flex: 1 },
});
