import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSetShowFeedback } from '../../../hooks/queries/useAnalytics';
import type { Schemas } from '../../../services/api';
import { showErrorToast } from '../../../store/toastStore';

export function FeedbackSwitch({
  session,
}: {
  session: Schemas['SessionHeader'];
}) {
  const { t } = useTranslation('analytics');
  const setShowFeedback = useSetShowFeedback(session.id);
  const isOn = setShowFeedback.isPending
    ? setShowFeedback.variables
    : session.showFeedback;
  return (
    <ListGroup>
      <SwitchRow
        title={t('results.feedback')}
        subtitle={t(isOn ? 'results.feedbackOn' : 'results.feedbackOff')}
        value={isOn}
        disabled={setShowFeedback.isPending}
        onChange={value =>
          setShowFeedback.mutate(value, { onError: showErrorToast })
        }
      />
    </ListGroup>
  );
}
