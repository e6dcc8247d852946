import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../../components/Stack';
import { useLayout } from '../../../../hooks/useLayout';
import { spacing } from '../../../../theme';
import { InsightBar } from '../grid/InsightBar';
import { StudentGrid } from '../grid/StudentGrid';
import { DenseSummary } from '../summary/DenseSummary';
import { QuestionSummary } from '../summary/QuestionSummary';
import type { PaneProps } from '../types';
import { usePaneLayout } from '../usePaneLayout';
import { AnswersPane } from './AnswersPane';
import { EmptyRosterPane } from './EmptyRosterPane';
import { GroupsPane } from './GroupsPane';
import { OverviewPane } from './OverviewPane';
import { PaneTabs, type PaneName, type PaneTabsProps } from './PaneTabs';

const PANES = {
  students: StudentGrid,
  overview: OverviewPane,
  answers: AnswersPane,
  groups: GroupsPane,
};

const ANSWER_PANE_NAMES: PaneName[] = ['answers', 'groups'];

interface TabbedPaneProps extends PaneProps, PaneTabsProps {
  hasSummary: boolean;
  bottomBar?: ReactElement;
}

function TabbedPane({
  names,
  selectedName,
  onSelect,
  hasSummary,
  bottomBar,
  ...paneProps
}: TabbedPaneProps) {
  const { isDense } = usePaneLayout();
  const { view } = paneProps;
  const name = names.includes(selectedName) ? selectedName : 'students';
  const isRosterMissing =
    view.outline.students.length === 0 && !ANSWER_PANE_NAMES.includes(name);
  const Pane = isRosterMissing ? EmptyRosterPane : PANES[name];
  const Summary = isDense ? DenseSummary : QuestionSummary;
  const header = (
    <Column gap="sm" style={isDense ? styles.denseHeader : styles.header}>
      {hasSummary && <Summary view={view} />}
      {names.length > 1 && (
        <PaneTabs names={names} selectedName={name} onSelect={onSelect} />
      )}
    </Column>
  );
  return (
    <Column isFlexible>
      {!isDense && <View style={styles.padded}>{header}</View>}
      <Pane {...paneProps} header={isDense ? header : undefined} />
      {bottomBar && (
        <View style={[styles.padded, styles.bottomBar]}>{bottomBar}</View>
      )}
    </Column>
  );
}

interface SessionPanesProps extends PaneProps {
  /** Takes the insight bar's position, so that no tile moves when it appears. */
  notice: ReactElement | undefined;
}

/** One pane at a time on a phone; the grid beside the answers on a tablet. */
export function SessionPanes({ notice, ...paneProps }: SessionPanesProps) {
  const { isWide } = useLayout();
  const { isDense } = usePaneLayout();
  const [mainName, setMainName] = useState<PaneName>('students');
  const [sideName, setSideName] = useState<PaneName>('answers');
  const { view } = paneProps;
  const studentPaneNames: PaneName[] =
    view.outline.session.launchMode === 'concurrent'
      ? ['students', 'overview']
      : ['students'];
  const showGroups = () => (isWide ? setSideName : setMainName)('groups');
  const insightBar =
    mainName === 'students' && view.outline.students.length > 0 ? (
      <InsightBar view={view} onShowGroups={showGroups} />
    ) : undefined;
  return (
    <Row isFlexible align="stretch">
      <TabbedPane
        {...paneProps}
        hasSummary
        names={[...studentPaneNames, ...(isWide ? [] : ANSWER_PANE_NAMES)]}
        selectedName={mainName}
        onSelect={setMainName}
        footer={isDense && !notice ? insightBar : undefined}
        bottomBar={isDense ? notice : (notice ?? insightBar)}
      />
      {isWide && (
        <TabbedPane
          {...paneProps}
          hasSummary={false}
          names={ANSWER_PANE_NAMES}
          selectedName={sideName}
          onSelect={setSideName}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.xs, paddingBottom: 5 },
  denseHeader: { paddingBottom: 3 },
  bottomBar: { paddingTop: 3, paddingBottom: 6 },
});
