import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { useSnapshotSelector } from '../../../hooks/queries/useTeacherSnapshot';
import type { QuestionRun } from '../../../utils/liveSession/types';

/** "0:48", "12:05" or "1:02:09" */
function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const pad = (value: number) => String(value).padStart(2, '0');
  const start = hours > 0 ? `${hours}:${pad(minutes)}` : minutes;
  return `${start}:${pad(totalSeconds % 60)}`;
}

function OpenBadge({ run }: { run: QuestionRun }) {
  const { t } = useTranslation('live');
  const clockOffsetMs =
    useSnapshotSelector(run.sessionId, snapshot => snapshot.clockOffsetMs) ?? 0;
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedMs = nowMs + clockOffsetMs - Date.parse(run.openedAt);
  const label = `${t('runStatus.open')} · ${formatDuration(elapsedMs)}`;
  return (
    <View role="timer" style={styles.timer}>
      <Badge tone="accent" icon={Radio} label={label} />
    </View>
  );
}

export function RunStatusBadge({ run }: { run: QuestionRun | undefined }) {
  const { t } = useTranslation('live');
  if (!run) {
    return <Badge label={t('runStatus.unlaunched')} />;
  }
  return run.state === 'open' ? (
    <OpenBadge run={run} />
  ) : (
    <Badge icon={Lock} label={t('runStatus.closed')} />
  );
}

// The font has no tabular figures, so the badge would change width every second.
const styles = StyleSheet.create({ timer: { minWidth: 112 } });
