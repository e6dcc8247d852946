import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { LargeHeader } from '../../../components/LargeHeader';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { ResetPermissionSheet } from '../../../components/ResetPermissionSheet';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { StudentLiveBanner } from '../../../components/StudentLiveBanner';
import { useCurrentUser, useServices } from '../../../hooks/contexts';
import {
  useStudentClasses,
  type StudentClass,
} from '../../../hooks/queries/useClasses';
import { useLiveSessions } from '../../../hooks/queries/useLiveSessions';
import { useCurrentHour } from '../../../hooks/useCurrentHour';
import { formatDate } from '../../../i18n/format';
import { sizes } from '../../../theme';
import { splitName } from '../../../utils/names';
import { ClassCard } from './ClassCard';
import { JoinClassForm } from './JoinClassForm';
import { useLiveSessionToast } from './useLiveSessionToast';

function ClassSection({
  title,
  classes,
}: {
  title: string;
  classes: StudentClass[];
}) {
  return (
    classes.length > 0 && (
      <>
        <SectionHeader title={title} />
        {classes.map(item => (
          <ClassCard key={item.id} studentClass={item} />
        ))}
      </>
    )
  );
}

export function StudentHomeScreen() {
  const { t } = useTranslation('studentHome');
  const currentHour = useCurrentHour();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [firstName] = splitName(useCurrentUser().displayName);
  const classes = useStudentClasses();
  const liveSessions = useLiveSessions();
  const [joinedTeacher, setJoinedTeacher] = useState<{
    id: string;
    name: string;
  } | null>(null);
  useLiveSessionToast();

  function handleJoined({ teacherId, teacherName }: StudentClass) {
    haptics.trigger('success');
    if (teacherId && teacherName) {
      setJoinedTeacher({ id: teacherId, name: teacherName });
    }
  }

  function renderClasses(items: StudentClass[]) {
    const activeClasses = items.filter(item => !item.archived);
    const isEmpty = activeClasses.length === 0;
    return (
      <>
        {liveSessions.isError && <Notice message={t('liveSessionsFailed')} />}
        {/* One position for the form: remounting it during a join would drop onJoined. */}
        <Column gap="md" style={isEmpty && styles.empty}>
          {isEmpty && (
            <View>
              <EmptyState
                icon={Backpack}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            </View>
          )}
          <ClassSection title={t('classes')} classes={activeClasses} />
          <JoinClassForm onJoined={handleJoined} />
        </Column>
        <ClassSection
          title={t('pastClasses')}
          classes={items.filter(item => item.archived)}
        />
      </>
    );
  }

  return (
    <Screen hasGradient>
      <ScreenScroll
        onRefresh={() =>
          Promise.all([classes.refetch(), liveSessions.refetch()])
        }
      >
        <LargeHeader
          overline={formatDate(currentHour, 'weekday')}
          title={t('greeting', { name: firstName })}
        />
        {liveSessions.data?.map(session => (
          <StudentLiveBanner
            key={session.id}
            session={session}
            onPress={() =>
              navigation.navigate('Answer', { sessionId: session.id })
            }
          />
        ))}
        <QueryState query={classes}>{renderClasses}</QueryState>
      </ScreenScroll>
      <ResetPermissionSheet
        teacher={joinedTeacher}
        onClose={() => setJoinedTeacher(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxFormWidth,
  },
});
