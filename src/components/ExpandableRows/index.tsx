import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Divider } from '../Divider';

const EXPANSION_COUNT = 40;
/** The button takes the space of a row, so it never hides just one. */
const MIN_HIDDEN_COUNT = 2;

interface ExpandableRowsProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  initialCount?: number;
  hasDividers?: boolean;
}

/** One of several lists on a scrolling screen: its first rows, and a button for more. */
export function ExpandableRows<Item>({
  items,
  getKey,
  renderItem,
  initialCount = EXPANSION_COUNT,
  hasDividers = false,
}: ExpandableRowsProps<Item>) {
  const { t } = useTranslation('mastery');
  const [requestedCount, setRequestedCount] = useState(initialCount);
  const visibleCount =
    items.length - requestedCount < MIN_HIDDEN_COUNT
      ? items.length
      : requestedCount;
  const nextCount = Math.min(items.length - visibleCount, EXPANSION_COUNT);
  return (
    <View>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={getKey(item)}>
          {hasDividers && index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {nextCount > 0 && (
        <Button
          size="small"
          variant="secondary"
          label={t('showMore', { count: nextCount })}
          onPress={() => setRequestedCount(visibleCount + EXPANSION_COUNT)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: spacing.sm } });
