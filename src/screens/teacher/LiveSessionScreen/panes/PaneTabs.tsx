import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { usePaneLayout } from '../usePaneLayout';

export type PaneName = 'students' | 'overview' | 'answers' | 'groups';

const MAX_NARROW_SEGMENT_COUNT = 3;

export interface PaneTabsProps {
  names: PaneName[];
  selectedName: PaneName;
  onSelect: (name: PaneName) => void;
}

export function PaneTabs({ names, selectedName, onSelect }: PaneTabsProps) {
  const { t } = useTranslation('live');
  const { isNarrow } = usePaneLayout();
  const options = names.map(value => ({ value, label: t(`tabs.${value}`) }));
  if (!isNarrow || names.length <= MAX_NARROW_SEGMENT_COUNT) {
    return (
      <SegmentedControl
        options={options}
        value={selectedName}
        onChange={onSelect}
      />
    );
  }
  return (
    <ChipRow>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === selectedName}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
