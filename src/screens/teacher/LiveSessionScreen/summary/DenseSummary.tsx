import { ProgressBar } from '../../../../components/ProgressBar';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import type { QuestionView } from '../types';
import { PromptButton } from './PromptButton';
import { useTotals } from './useTotals';

const TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };

/** The prompt beside the totals, in the height of one control. */
export function DenseSummary({ view }: { view: QuestionView }) {
  const totals = useTotals(view);
  return (
    <Column gap="xs">
      <Row gap="md">
        <Column isFlexible>
          <PromptButton
            {...TEXT_PROPS}
            question={view.question}
            variant="label"
          />
        </Column>
        {totals?.figures.map(({ value, caption }) => (
          <Column key={caption} accessible align="flex-end">
            <Text {...TEXT_PROPS} variant="heading">
              {value}
            </Text>
            <Text {...TEXT_PROPS} variant="micro" isSecondary>
              {caption}
            </Text>
          </Column>
        ))}
      </Row>
      {totals && <ProgressBar segments={totals.segments} />}
    </Column>
  );
}
