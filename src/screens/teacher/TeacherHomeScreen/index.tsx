import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ClassFormSheet } from '../../../components/ClassFormSheet';
import { EmptyState } from '../../../components/EmptyState';
import { LargeHeader } from '../../../components/LargeHeader';
import { QueryState } from '../../../components/QueryState';
import { ResetCodePrompt } from '../../../components/ResetCodePrompt';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { StartSessionSheet } from '../../../components/StartSessionSheet';
import { TeacherLiveBanner } from '../../../components/TeacherLiveBanner';
import { useCurrentUser } from '../../../hooks/contexts';
import { useClasses } from '../../../hooks/queries/useClasses';
import { useCurrentHour } from '../../../hooks/useCurrentHour';
import { ArchivedClasses } from './ArchivedClasses';
import { ClassCard } from './ClassCard';
import { LibraryShortcuts } from './LibraryShortcuts';

const TINTS = ['yellow', 'blue', 'green', 'purple', 'orange'] as const;

function getDayPart(hour: number) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function TeacherHomeScreen() {
  const { t } = useTranslation('classes');
  const { displayName } = useCurrentUser();
  const currentHour = useCurrentHour();
  const classes = useClasses();
  const [isAdding, setIsAdding] = useState(false);
  const [startClassId, setStartClassId] = useState<string>();
  const activeClasses = classes.data?.filter(item => !item.archived) ?? [];
  const archivedClasses = classes.data?.filter(item => item.archived) ?? [];
  const addButtonProps = {
    icon: Plus,
    label: t('addClass'),
    onPress: () => setIsAdding(true),
  };

  return (
    <Screen hasGradient>
      <ScreenScroll onRefresh={classes.refetch}>
        <LargeHeader
          overline={t(`greetings.${getDayPart(currentHour.getHours())}`, {
            name: displayName,
          })}
          title={t('home.title')}
          action={
            activeClasses.length > 0 && (
              <Button size="small" {...addButtonProps} />
            )
          }
        />
        <TeacherLiveBanner />
        <QueryState query={classes}>
          {items => (
            <>
              {activeClasses.length === 0 && (
                <EmptyState
                  icon={Users}
                  title={t(
                    items.length === 0 ? 'home.empty' : 'home.allArchived',
                  )}
                  message={t('home.emptyMessage')}
                >
                  <Button {...addButtonProps} />
                </EmptyState>
              )}
              {activeClasses.map((schoolClass, index) => (
                <ClassCard
                  key={schoolClass.id}
                  schoolClass={schoolClass}
                  tint={TINTS[index % TINTS.length]}
                  onStartSession={() => setStartClassId(schoolClass.id)}
                />
              ))}
              <LibraryShortcuts />
              <ResetCodePrompt />
              <ArchivedClasses classes={archivedClasses} />
            </>
          )}
        </QueryState>
      </ScreenScroll>
      <ClassFormSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
      <StartSessionSheet
        isVisible={startClassId !== undefined}
        classId={startClassId}
        onClose={() => setStartClassId(undefined)}
      />
    </Screen>
  );
}
