import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';

interface SectionCardProps extends PropsWithChildren {
  title: string;
  detail?: string;
}

/** A titled card for rows that have their own vertical padding. */
export function SectionCard({ title, detail, children }: SectionCardProps) {
  return (
    <Card style={styles.card}>
      <SectionHeader title={title} detail={detail} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
});
