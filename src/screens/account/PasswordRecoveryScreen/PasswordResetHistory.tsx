import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { formatDate } from '../../../i18n/format';
import type { Schemas } from '../../../services/api';
import { SettingsSection } from '../SettingsSection';

export function PasswordResetHistory({
  resets,
}: {
  resets: Schemas['PasswordReset'][];
}) {
  const { t } = useTranslation('account');
  return (
    <SettingsSection title={t('recovery.history')}>
      {resets.length === 0 && (
        <ListRow icon={ShieldCheck} title={t('recovery.noResets')} />
      )}
      {resets.map(({ id, source, issuerName, resetAt }) => (
        <ListRow
          key={id}
          icon={RotateCcwKey}
          title={t(`recovery.sources.${source}`, {
            name: issuerName ?? t('recovery.formerTeacher'),
          })}
          subtitle={`${formatDate(resetAt, 'medium')} · ${formatDate(resetAt, 'time')}`}
        />
      ))}
    </SettingsSection>
  );
}
