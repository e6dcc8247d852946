import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { Divider } from '../Divider';

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card, so that recycled rows look like a ListGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
