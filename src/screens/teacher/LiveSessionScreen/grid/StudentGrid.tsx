import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../../../theme';
import { getShortNames } from '../../../../utils/liveSession/shortNames';
import type { SessionStudent } from '../../../../utils/liveSession/types';
import type { PaneProps, QuestionView } from '../types';
import { getGridLayout, TILE_GAP } from './gridLayout';
import { StudentTile } from './StudentTile';
import type { DisplayState } from './tileAppearance';

/** As high as the notice that replaces the footer, so that no tile changes size. */
const FOOTER_HEIGHT = sizes.touchTarget + 1.5 * TILE_GAP;

function getUnansweredState(
  { outline, run }: QuestionView,
  student: SessionStudent,
): DisplayState {
  if (outline.session.state === 'ended') {
    return 'waiting';
  }
  if (!student.isConnected) {
    return 'away';
  }
  return run ? 'waiting' : 'here';
}

export function StudentGrid({
  view,
  header,
  footer,
  onSelectStudent,
}: PaneProps) {
  const { session, students, flags } = view.outline;
  const { fontScale, ...windowSize } = useWindowDimensions();
  // The window stands in until the first layout.
  const [size, setSize] = useState({ width: windowSize.width, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(0);
  const namedStudents = useMemo(() => getShortNames(students), [students]);
  const flaggedIds = new Set(flags.map(flag => flag.studentId));
  const { columnCount, tileHeight, isLarge } = getGridLayout({
    width: size.width - 2 * spacing.lg,
    height:
      size.height - (header ? headerHeight : 0) - (footer ? FOOTER_HEIGHT : 0),
    studentCount: students.length,
    fontScale,
  });
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <FlashList
        data={namedStudents}
        numColumns={columnCount}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item: { student, firstName, suffix } }) => (
          <StudentTile
            firstName={firstName}
            suffix={suffix}
            sessionId={session.id}
            runId={view.run?.id}
            question={view.question}
            student={student}
            unansweredState={getUnansweredState(view, student)}
            isFlagged={flaggedIds.has(student.id)}
            height={tileHeight}
            isLarge={isLarge}
            onPress={onSelectStudent}
          />
        )}
        ListHeaderComponent={
          header && (
            <View
              style={styles.header}
              onLayout={event =>
                setHeaderHeight(event.nativeEvent.layout.height)
              }
            >
              {header}
            </View>
          )
        }
        ListFooterComponent={footer}
        ListFooterComponentStyle={footer && styles.footer}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg - TILE_GAP / 2 },
  header: { paddingHorizontal: TILE_GAP / 2 },
  footer: { padding: TILE_GAP / 2, paddingBottom: TILE_GAP },
});
