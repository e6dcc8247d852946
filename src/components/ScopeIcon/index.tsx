import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Network from 'lucide-react-native/icons/network';
import School from 'lucide-react-native/icons/school';
import type { Schemas } from '../../services/api';
import { IconTile } from '../IconTile';

const TILES = {
  private: { icon: Lock, tint: 'orange' },
  school: { icon: School, tint: 'yellow' },
  district: { icon: Building, tint: 'blue' },
  network: { icon: Network, tint: 'purple' },
  public: { icon: Globe, tint: 'green' },
} as const;

/** Every org type is also a share scope. */
export function ScopeIcon({ scope }: { scope: Schemas['ShareScope'] }) {
  return <IconTile {...TILES[scope]} size={40} />;
}
