import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from '../Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title'
> {
  items: MenuItem[];
}

/** Closes itself, then runs the chosen item. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map(({ onPress, ...item }) => (
          <ListRow
            key={item.title}
            {...item}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
