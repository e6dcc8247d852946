import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { RadioRow } from '../RadioRow';
import { Sheet } from '../Sheet';

interface SelectChipProps<Value extends string> {
  title: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that opens its options in a sheet. */
export function SelectChip<Value extends string>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectValue(nextValue: Value | undefined) {
    setIsSheetVisible(false);
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        role="button"
        label={
          options.find(option => option.value === value)?.label ?? anyLabel
        }
        trailingIcon={ChevronDown}
        isSelected={value !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
      >
        <View role="radiogroup">
          <RadioRow
            title={anyLabel}
            isSelected={value === undefined}
            onPress={() => selectValue(undefined)}
          />
          {options.map(option => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
