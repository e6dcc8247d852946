import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Maximize from 'lucide-react-native/icons/maximize';
import Users from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ClassSessionList } from '../../../components/ClassSessionList';
import { CodeCard } from '../../../components/CodeCard';
import { EmptyState } from '../../../components/EmptyState';
import { FlagList } from '../../../components/FlagList';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { ScreenList } from '../../../components/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Class } from '../../../hooks/queries/useClasses';
import { useRoster } from '../../../hooks/queries/useRoster';
import { RosterRow } from './RosterRow';
import { StudentSheets, type StudentAction } from './StudentSheets';

type Tab = 'roster' | 'sessions' | 'flags';

function ClassCode({ schoolClass }: { schoolClass: Class }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const { id: classId, name, joinCode: code, archived } = schoolClass;
  if (archived) {
    return <Notice icon={Archive} message={t('archive.notice')} />;
  }
  return (
    <CodeCard
      label={t('code.label')}
      code={code}
      shareMessage={t('code.shareMessage', { name, code })}
    >
      <Button
        size="small"
        icon={Maximize}
        label={t('code.show')}
        onPress={() => navigation.navigate('ClassCode', { classId })}
      />
    </CodeCard>
  );
}

export function ClassTabs({ schoolClass }: { schoolClass: Class }) {
  const { t } = useTranslation('classes');
  const queryClient = useQueryClient();
  const { id: classId, studentCount, openFlagCount, archived } = schoolClass;
  const roster = useRoster(classId);
  const [tab, setTab] = useState<Tab>('roster');
  const [action, setAction] = useState<StudentAction | null>(null);

  function createTabOption(value: Tab, count = 0) {
    const title = t(`tabs.${value}`);
    return { value, label: count > 0 ? `${title} · ${count}` : title };
  }

  // One list serves all tabs, so that switching keeps the header and the scroll position.
  const placeholders = {
    roster: (
      <QueryState query={roster}>
        {() => (
          <EmptyState
            icon={Users}
            title={t('roster.empty')}
            message={t(
              archived ? 'roster.emptyArchived' : 'roster.emptyMessage',
            )}
          />
        )}
      </QueryState>
    ),
    sessions: <ClassSessionList classId={classId} />,
    flags: <FlagList classId={classId} />,
  };

  return (
    <>
      <ScreenList
        isGrouped
        items={tab === 'roster' ? (roster.data ?? []) : []}
        getKey={student => student.studentId}
        renderItem={student => (
          <RosterRow
            student={student}
            onPress={() => setAction({ name: 'menu', student })}
            onRemove={() => setAction({ name: 'remove', student })}
          />
        )}
        header={
          <>
            <ClassCode schoolClass={schoolClass} />
            <SegmentedControl
              options={[
                createTabOption('roster', studentCount),
                createTabOption('sessions'),
                createTabOption('flags', openFlagCount),
              ]}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        placeholder={placeholders[tab]}
        onRefresh={() => queryClient.invalidateQueries()}
      />
      {action && (
        <StudentSheets classId={classId} action={action} onChange={setAction} />
      )}
    </>
  );
}
