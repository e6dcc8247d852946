import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { BodyScrollView } from '../Screen/BodyScrollView';
import { useScrollProps } from '../Screen/useScrollProps';
import { Column } from '../Stack';
import { GroupedRow } from './GroupedRow';

interface ScreenListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown without items: typically a QueryState around an EmptyState. */
  placeholder?: ReactElement;
  /** Draws the items as the rows of one card instead of separate cards. */
  isGrouped?: boolean;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

// FlashList's default would keep the old first row in view and hide a row inserted above it.
const CONTENT_POSITION = { disabled: true };

/** The body of a Screen whose list can be long. Rows are recycled, so they hold no state. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  placeholder,
  isGrouped = false,
  onRefresh,
  onEndReached,
}: ScreenListProps<Item>) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <FlashList
      {...scrollProps}
      contentContainerStyle={[
        contentContainerStyle,
        items.length === 0 && styles.empty,
      ]}
      renderScrollComponent={BodyScrollView}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        isGrouped ? (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </GroupedRow>
        ) : (
          <View style={index > 0 && styles.separated}>
            {renderItem(item, index)}
          </View>
        )
      }
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Column gap="md" style={styles.separated}>
            {footer}
          </Column>
        ) : null
      }
      ListEmptyComponent={placeholder}
      maintainVisibleContentPosition={CONTENT_POSITION}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  // Lets the placeholder centre itself in the free space.
  empty: { flexGrow: 1 },
  header: { paddingBottom: spacing.md },
  separated: { paddingTop: spacing.md },
});
