import { useWindowDimensions } from 'react-native';
import { fonts, spacing } from '../../theme';
import { spellCode } from '../../utils/classes';
import { Text } from '../Text';

const LETTER_SPACING_EM = 0.14;
/** W, the widest character, plus the letter spacing. */
const MAX_CHARACTER_WIDTH_EM = 1.23;

interface CodeTextProps {
  code: string;
  maxFontSize: number;
  /** Two lines allow larger characters on a narrow screen. */
  isTwoLines?: boolean;
}

/** A join or invite code, as large as the window allows. */
export function CodeText({
  code,
  maxFontSize,
  isTwoLines = false,
}: CodeTextProps) {
  const lineLength = isTwoLines ? code.length / 2 : code.length;
  const availableWidth = useWindowDimensions().width - spacing.xxl * 2;
  const fontSize = Math.min(
    maxFontSize,
    availableWidth / (lineLength * MAX_CHARACTER_WIDTH_EM),
  );
  return (
    <Text
      selectable
      role="heading"
      aria-label={spellCode(code)}
      align="center"
      allowFontScaling={false}
      style={{
        fontFamily: fonts.extraBold,
        fontSize,
        lineHeight: fontSize * 1.15,
        letterSpacing: fontSize * LETTER_SPACING_EM,
      }}
    >
      {isTwoLines
        ? `${code.slice(0, lineLength)}\n${code.slice(lineLength)}`
        : code}
    </Text>
  );
}
