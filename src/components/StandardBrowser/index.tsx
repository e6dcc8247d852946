import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useCurrentUser } from '../../hooks/contexts';
import {
  useStandards,
  type StandardFilters,
} from '../../hooks/queries/useStandards';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useStoredState } from '../../hooks/useStoredState';
import type { Schemas } from '../../services/api';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { Column } from '../Stack';
import { StandardFilterChips } from './StandardFilterChips';
import { StandardRow, type StandardSelection } from './StandardRow';
import { TargetSheet, type EditedTarget } from './TargetSheet';

export interface StandardBrowserProps {
  /** Without it, the rows cannot be selected. */
  selection?: StandardSelection;
  onTargetRenamed?: (target: Schemas['Standard']) => void;
}

/** The searchable catalog and, for a teacher, their own targets. It fills its parent. */
export function StandardBrowser({
  selection,
  onTargetRenamed,
}: StandardBrowserProps) {
  const { t } = useTranslation('standards');
  const isTeacher = useCurrentUser().role === 'teacher';
  const [tab, setTab] = useState<'catalog' | 'targets'>('catalog');
  const [editedTarget, setEditedTarget] = useState<EditedTarget | null>(null);
  const { text, setText, query } = useSearchQuery();
  const stored = useStoredState<StandardFilters>('standardFilters', {});
  const filters: StandardFilters =
    tab === 'targets'
      ? { query, framework: 'custom' }
      : { query, ...stored.value };
  // The results need the height that the keyboard leaves.
  const isTyping = useKeyboardState(state => state.isVisible);
  const standards = useStandards(filters);

  function handleTargetSaved(target: Schemas['Standard']) {
    if (editedTarget?.id) {
      onTargetRenamed?.(target);
    } else {
      setTab('targets');
      setText('');
      selection?.onSelect(target);
    }
  }

  const emptyState =
    tab === 'targets' && !query ? (
      <EmptyState
        icon={Target}
        title={t('noTargets.title')}
        message={t('noTargets.message')}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('noMatch.title')}
        message={t('noMatch.message')}
      >
        {(filters.subject ?? filters.grade) && (
          <Button
            label={t('noMatch.searchAll')}
            onPress={() => stored.setValue({})}
          />
        )}
        {isTeacher && tab === 'catalog' && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('noMatch.createTarget')}
            onPress={() => setEditedTarget({ description: query })}
          />
        )}
      </EmptyState>
    );

  return (
    <Column isFlexible gap="md">
      {isTeacher && !isTyping && (
        <SegmentedControl
          options={[
            { value: 'catalog', label: t('tabs.catalog') },
            { value: 'targets', label: t('tabs.targets') },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
      <SearchField label={t('search')} value={text} onChangeText={setText} />
      {tab === 'catalog' && !isTyping && (
        <StandardFilterChips value={stored.value} onChange={stored.setValue} />
      )}
      {tab === 'targets' && (
        <Button
          size="small"
          variant="secondary"
          icon={Plus}
          label={t('target.new')}
          onPress={() => setEditedTarget({})}
        />
      )}
      <FlashList
        // A new search starts at the top.
        key={JSON.stringify(filters)}
        data={standards.data}
        keyExtractor={standard => standard.id}
        renderItem={({ item }) => (
          <StandardRow
            standard={item}
            selection={selection}
            onEdit={tab === 'targets' ? () => setEditedTarget(item) : undefined}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <QueryState query={standards}>{() => emptyState}</QueryState>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={standards.loadNextPage}
      />
      {isTeacher && (
        <TargetSheet
          target={editedTarget}
          onClose={() => setEditedTarget(null)}
          onSaved={handleTargetSaved}
        />
      )}
    </Column>
  );
}
