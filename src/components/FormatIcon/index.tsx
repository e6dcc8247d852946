import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Rocket from 'lucide-react-native/icons/rocket';
import Ticket from 'lucide-react-native/icons/ticket';
import Zap from 'lucide-react-native/icons/zap';
import type { Schemas } from '../../services/api';
import type { Tint } from '../../theme';
import { IconTile } from '../IconTile';

type Format = Schemas['AssessmentFormat'];

const TILES: Record<Format | 'adHoc', { icon: LucideIcon; tint: Tint }> = {
  launch: { icon: Rocket, tint: 'orange' },
  exitTicket: { icon: Ticket, tint: 'yellow' },
  poll: { icon: ChartColumn, tint: 'blue' },
  quiz: { icon: ListChecks, tint: 'green' },
  exam: { icon: GraduationCap, tint: 'purple' },
  adHoc: { icon: Zap, tint: 'yellow' },
};

interface FormatIconProps {
  /** Null for a session without an assessment. */
  format: Format | null;
  size?: number;
}

export function FormatIcon({ format, size }: FormatIconProps) {
  return <IconTile {...TILES[format ?? 'adHoc']} size={size} />;
}
