import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClasses } from '../../hooks/queries/useClasses';
import { useLiveSessions } from '../../hooks/queries/useLiveSessions';
import { useStartSession } from '../../hooks/queries/useSessionControls';
import { hasErrorCode } from '../../services/api';
import { useIsOnline } from '../../store/connectionStore';
import { showErrorToast } from '../../store/toastStore';
import { Button } from '../Button';
import { ErrorNotice, OfflineNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { AddClassPrompt } from './AddClassPrompt';
import { AssessmentChoice, FixedAssessment } from './AssessmentChoice';
import { ClassChoice } from './ClassChoice';
import { LiveSessionConflictSheet } from './LiveSessionConflictSheet';
import { OptionFields } from './OptionFields';
import { PreviousSessionNotice } from './PreviousSessionNotice';
import {
  getDefaultOptions,
  type SessionOptions,
  type SessionSource,
} from './sessionOptions';
import { UnsavedDraftNotice } from './UnsavedDraftNotice';
import { useDefaultSource } from './useDefaultSource';

export interface StartSessionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  classId?: string;
  assessmentId?: string;
}

export function StartSessionForm({
  isVisible,
  onClose,
  ...preset
}: StartSessionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const classesQuery = useClasses();
  const liveSessions = useLiveSessions().data;
  const defaultSource = useDefaultSource(preset.assessmentId);
  const startSession = useStartSession();
  const [chosenClassId, setChosenClassId] = useState<string>();
  const [chosenSource, setChosenSource] = useState<SessionSource>();
  const [chosenOptions, setChosenOptions] = useState<Partial<SessionOptions>>();
  const [isConflictVisible, setIsConflictVisible] = useState(false);

  const classes = classesQuery.data?.filter(item => !item.archived);
  const onlyClassId = classes?.length === 1 ? classes[0]?.id : undefined;
  const classId = chosenClassId ?? preset.classId ?? onlyClassId;
  const source = chosenSource === undefined ? defaultSource.data : chosenSource;
  const options = { ...getDefaultOptions(source ?? null), ...chosenOptions };
  const liveSession = liveSessions?.find(item => item.classId === classId);
  const conflictingSession = isConflictVisible ? liveSession : undefined;

  function openSession(sessionId: string) {
    setIsConflictVisible(false);
    onClose();
    navigation.navigate('LiveSession', { sessionId });
  }

  function openEditor(assessmentId?: string) {
    onClose();
    navigation.navigate('AssessmentEditor', { assessmentId });
  }

  function submitChoices(replacedSessionId?: string) {
    if (classId === undefined) {
      return;
    }
    startSession.mutate(
      { classId, assessmentId: source?.id, replacedSessionId, ...options },
      {
        onSuccess: ({ session, launchError }) => {
          openSession(session.id);
          if (launchError) {
            showErrorToast(launchError);
          }
        },
        onError: error => {
          if (hasErrorCode(error, 'liveSessionExists')) {
            setIsConflictVisible(true);
          }
        },
      },
    );
  }

  const footer = (
    <>
      <OfflineNotice />
      <ErrorNotice error={startSession.error} />
      <Button
        variant="accent"
        icon={Play}
        label={t('startSession')}
        isLoading={startSession.isPending}
        isDisabled={!isOnline || classId === undefined || source === undefined}
        onPress={() =>
          liveSession ? setIsConflictVisible(true) : submitChoices()
        }
      />
    </>
  );
  return (
    <>
      <Sheet
        isVisible={isVisible && !conflictingSession}
        onClose={onClose}
        title={t('startSession')}
        footer={footer}
      >
        <AddClassPrompt isVisible={classes?.length === 0} />
        <ClassChoice
          query={{ ...classesQuery, data: classes }}
          classId={classId}
          isFixed={preset.classId !== undefined}
          onChange={setChosenClassId}
        />
        {preset.assessmentId ? (
          <FixedAssessment query={defaultSource} />
        ) : (
          <AssessmentChoice
            source={source}
            onChange={setChosenSource}
            onCreate={openEditor}
          />
        )}
        {source && (
          <UnsavedDraftNotice
            assessmentId={source.id}
            onOpenEditor={openEditor}
          />
        )}
        {source && classId && (
          // The key stops the previous class's sessions from showing while the next load.
          <PreviousSessionNotice
            key={classId}
            classId={classId}
            assessmentId={source.id}
          />
        )}
        <OptionFields
          options={options}
          questionCount={source?.questionCount ?? 0}
          onChange={change => setChosenOptions({ ...chosenOptions, ...change })}
        />
      </Sheet>
      <LiveSessionConflictSheet
        liveSession={conflictingSession}
        isLoading={startSession.isPending}
        error={startSession.error}
        onClose={() => setIsConflictVisible(false)}
        onOpen={openSession}
        onReplace={submitChoices}
      />
    </>
  );
}
