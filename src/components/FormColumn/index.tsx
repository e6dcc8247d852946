import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Column } from '../Stack';

/** Fills the free height of a ScreenScroll, at a phone's width on a tablet. */
export function FormColumn({ children }: PropsWithChildren) {
  return (
    <Column gap="lg" style={styles.column}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxFormWidth,
  },
});
