import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { createStyles, radius, spacing, useTheme } from '../../../../theme';
import type { PaneProps } from '../types';
import { overviewColumns, OverviewRow } from './OverviewRow';

function countFittingCells(width: number) {
  const { minNameWidth, progressWidth, cellWidth } = overviewColumns;
  const cellsWidth = width - 2 * spacing.lg - minNameWidth - progressWidth;
  return Math.max(3, Math.floor(cellsWidth / cellWidth));
}

/** Students by questions. When not all questions fit, it shows the page with the selected one. */
export function OverviewPane({ view, header, onSelectStudent }: PaneProps) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const styles = useStyles();
  const [pageSize, setPageSize] = useState(() => countFittingCells(0));
  const { session, questions, students, flags } = view.outline;
  const startIndex = Math.floor(view.question.position / pageSize) * pageSize;
  const pageQuestions = questions.slice(startIndex, startIndex + pageSize);
  const endIndex = startIndex + pageQuestions.length;
  const flaggedIds = new Set(flags.map(flag => flag.studentId));

  const columnHeadings = (
    <Row aria-hidden style={styles.headings}>
      <Text
        variant="micro"
        isSecondary
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {questions.length > pageSize
          ? t('overview.page', {
              first: startIndex + 1,
              last: endIndex,
              total: questions.length,
            })
          : t('overview.student')}
      </Text>
      {pageQuestions.map(({ id, position }) => {
        const isSelected = id === view.question.id;
        return (
          // A flattened view loses its radius on Android when it gains a background.
          <View
            key={id}
            collapsable={false}
            style={[styles.cell, isSelected && styles.selected]}
          >
            <Text
              variant="micro"
              color={isSelected ? colors.text : colors.textSecondary}
              maxFontSizeMultiplier={1.2}
            >
              {position + 1}
            </Text>
          </View>
        );
      })}
      <Text
        variant="micro"
        isSecondary
        align="right"
        maxFontSizeMultiplier={1.2}
        style={styles.progress}
      >
        {t('overview.progress')}
      </Text>
    </Row>
  );

  return (
    <Column
      isFlexible
      onLayout={({ nativeEvent }) =>
        setPageSize(countFittingCells(nativeEvent.layout.width))
      }
    >
      {!header && <View style={styles.content}>{columnHeadings}</View>}
      <FlashList
        data={students}
        keyExtractor={student => student.id}
        renderItem={({ item: student }) => (
          <OverviewRow
            sessionId={session.id}
            student={student}
            isFlagged={flaggedIds.has(student.id)}
            startIndex={startIndex}
            endIndex={endIndex}
            onPress={onSelectStudent}
          />
        )}
        ListHeaderComponent={
          header && (
            <>
              {header}
              {columnHeadings}
            </>
          )
        }
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg },
  headings: { paddingVertical: spacing.xs },
  name: { flex: 1 },
  cell: {
    width: overviewColumns.cellWidth,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.accentSoft },
  progress: { width: overviewColumns.progressWidth },
}));
