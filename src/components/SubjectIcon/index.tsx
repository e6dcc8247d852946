import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Laptop from 'lucide-react-native/icons/laptop';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Presentation from 'lucide-react-native/icons/presentation';
import type { Tint } from '../../theme';
import { IconTile } from '../IconTile';
import { getSubjectGroup, type SubjectGroup } from './subjects';

const TILES: Record<SubjectGroup, { icon: LucideIcon; tint: Tint }> = {
  math: { icon: Calculator, tint: 'yellow' },
  science: { icon: FlaskConical, tint: 'green' },
  socialStudies: { icon: Landmark, tint: 'orange' },
  computing: { icon: Laptop, tint: 'blue' },
  languages: { icon: Languages, tint: 'purple' },
  reading: { icon: BookOpen, tint: 'blue' },
  music: { icon: Music, tint: 'purple' },
  art: { icon: Palette, tint: 'orange' },
  health: { icon: HeartPulse, tint: 'green' },
  other: { icon: Presentation, tint: 'purple' },
};

interface SubjectIconProps {
  subject: string;
  /** Defaults to the subject's own. */
  tint?: Tint;
  size?: number;
}

export function SubjectIcon({ subject, tint, size }: SubjectIconProps) {
  const tile = TILES[getSubjectGroup(subject)];
  return <IconTile icon={tile.icon} tint={tint ?? tile.tint} size={size} />;
}
