import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../SegmentedControl';
import { Column } from '../Stack';
import { SwitchRow } from '../SwitchRow';
import type { SessionOptions } from './sessionOptions';

const LAUNCH_MODES = ['sequential', 'concurrent'] as const;

interface OptionFieldsProps {
  options: SessionOptions;
  /** 0 for an ad hoc question. */
  questionCount: number;
  onChange: (change: Partial<SessionOptions>) => void;
}

export function OptionFields({
  options,
  questionCount,
  onChange,
}: OptionFieldsProps) {
  const { t } = useTranslation('live');
  return (
    <Column gap="xs">
      {questionCount > 1 && (
        <SegmentedControl
          role="radio"
          options={LAUNCH_MODES.map(value => ({
            value,
            label: t(`start.launchModes.${value}`),
          }))}
          value={options.launchMode}
          onChange={launchMode => onChange({ launchMode })}
        />
      )}
      {questionCount > 0 && (
        <SwitchRow
          title={t(`start.launchNow.${options.launchMode}`)}
          value={options.launchesImmediately}
          onChange={launchesImmediately => onChange({ launchesImmediately })}
        />
      )}
      <SwitchRow
        title={t('start.feedback')}
        subtitle={t('start.feedbackHint')}
        value={options.showFeedback}
        onChange={showFeedback => onChange({ showFeedback })}
      />
    </Column>
  );
}
