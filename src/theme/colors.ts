const ink = '#16161F';
const navy = '#1A1A2E';
const yellow = '#FFD700';
const white = '#FFFFFF';

export const lightColors = {
  background: '#FAF9F5',
  surface: white,
  muted: '#F1EFE9',
  /** The selected segment on a `muted` track. */
  raised: white,
  border: '#E6E3DA',
  text: ink,
  textSecondary: '#5E5E6B',
  primary: navy,
  onPrimary: white,
  /** An icon or switch thumb on `primary`. */
  onPrimaryAccent: yellow,
  accent: yellow,
  onAccent: ink,
  accentSoft: '#FFF6C2',
  waiting: '#E9E7E1',
  /** The emphasized card, such as the live banner. It is dark in both schemes. */
  hero: navy,
  onHero: white,
  onHeroSecondary: '#C9C9D6',
  heroTrack: '#3A3A50',
  scrim: 'rgba(17, 17, 24, 0.55)',
  // In each tone, `fill` carries `onFill` text and `soft` carries `text`.
  correct: { fill: '#15803D', onFill: white, soft: '#DDF5E4', text: '#14652F' },
  wrong: { fill: '#CF2F2F', onFill: white, soft: '#FDE5E2', text: '#A82222' },
  answered: {
    fill: '#2563EB',
    onFill: white,
    soft: '#E1EBFF',
    text: '#1D4FC4',
  },
  warning: { fill: '#E08600', onFill: ink, soft: '#FFEFD2', text: '#8A4B00' },
  /** Decorative backgrounds for icon tiles; they carry no state. */
  tints: {
    yellow: '#FFEE99',
    blue: '#DBE6FF',
    green: '#D5F2E0',
    orange: '#FFE0CC',
    purple: '#E9DEFF',
  },
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#111118',
  surface: '#1D1D28',
  muted: '#292936',
  raised: '#4A4A5E',
  border: '#30303F',
  text: '#F6F5F0',
  textSecondary: '#A9A9B8',
  primary: yellow,
  onPrimary: ink,
  onPrimaryAccent: ink,
  accent: yellow,
  onAccent: ink,
  accentSoft: '#3A3410',
  waiting: '#292936',
  hero: '#2A2A44',
  onHero: white,
  onHeroSecondary: '#C9C9D6',
  heroTrack: '#46465F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  correct: { ...lightColors.correct, soft: '#12301D', text: '#7BE0A0' },
  wrong: { ...lightColors.wrong, soft: '#3A1717', text: '#FF9C94' },
  answered: { ...lightColors.answered, soft: '#16254A', text: '#9DBBFF' },
  warning: { ...lightColors.warning, soft: '#3A2A0C', text: '#FFC670' },
  tints: {
    yellow: '#4A4112',
    blue: '#1E2F5A',
    green: '#173B26',
    orange: '#4A2A16',
    purple: '#34265A',
  },
};

/** The same in both schemes. */
export const brandColors = { navy, yellow, white };

/** Behind top-level screens in the light scheme, from the top edge down. */
export const gradientStops = [
  { y: 0, color: '#FFEE70' },
  { y: 150, color: '#FFF7C4' },
  { y: 330, color: lightColors.background },
];

export type Tone = 'correct' | 'wrong' | 'answered' | 'warning';
export type Tint = keyof Colors['tints'];
