import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tint } from '../../theme';

interface IconTileProps {
  icon: LucideIcon;
  tint?: Tint;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tint = 'yellow',
  size = 48,
}: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors.tints[tint],
        },
      ]}
    >
      <Icon size={size / 2} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
