import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '../../../../components/Stack';
import { spacing } from '../../../../theme';
import type { PaneProps } from '../types';

/** Unlike ScreenScroll it adds no tablet gutter, because a pane is one column of two. */
export function PaneScroll({
  header,
  children,
}: PropsWithChildren<Pick<PaneProps, 'header'>>) {
  return (
    <ScrollView
      focusable
      // A sheet that opens from the pane is its descendant for touch handling.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {header}
      <Column gap="md" style={styles.body}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  body: { flexGrow: 1, paddingTop: 3, paddingBottom: spacing.lg },
});
