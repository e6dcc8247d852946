import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Illustration } from './Illustration';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  badgeIcon?: LucideIcon;
  title: string;
  message: string;
}

/** Centres itself in the free space. The children are the next action. */
export function EmptyState({
  icon,
  badgeIcon = Sparkles,
  title,
  message,
  children,
}: EmptyStateProps) {
  const { isDense } = useLayout();
  return (
    <Column
      gap={isDense ? 'md' : 'lg'}
      align="center"
      justify="center"
      style={[styles.container, isDense && styles.dense]}
    >
      <Illustration icon={icon} badgeIcon={badgeIcon} />
      <Column gap="sm" style={[styles.text, !isDense && styles.narrowText]}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text isSecondary align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  dense: { paddingVertical: 0 },
  text: { width: '100%' },
  narrowText: { maxWidth: 300 },
});
