import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroRingCard } from '../../../components/HeroRingCard';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Schemas } from '../../../services/api';
import { FeedbackSwitch } from './FeedbackSwitch';
import { LowestAccuracyCard } from './LowestAccuracyCard';
import { QuestionSheet } from './QuestionSheet';
import { DistributionList, QuestionList } from './QuestionList';
import { StandardList } from './StandardList';
import { StudentAnswersSheet } from './StudentAnswersSheet';
import { StudentList } from './StudentList';

type Tab = 'questions' | 'students' | 'standards';

interface ResultsBodyProps {
  results: Schemas['SessionResults'];
  initialQuestionId?: string;
  initialStudentId?: string;
}

export function ResultsBody({
  results,
  initialQuestionId,
  initialStudentId,
}: ResultsBodyProps) {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  const { session, questions, students, participantCount } = results;
  const [tab, setTab] = useState<Tab>(
    initialStudentId ? 'students' : 'questions',
  );
  const [questionId, setQuestionId] = useState(initialQuestionId);
  const [studentId, setStudentId] = useState(initialStudentId);
  const isScored = questions.some(item => item.isLaunched && item.isScored);
  const tabs: Tab[] = isScored
    ? ['questions', 'students', 'standards']
    : ['questions', 'students'];
  const eligibleCount = students.filter(item => !item.hasJoinedLater).length;
  const answeredPct =
    eligibleCount > 0 ? (100 * participantCount) / eligibleCount : null;

  function openProfile(id: string) {
    setQuestionId(undefined);
    setStudentId(undefined);
    navigation.navigate('StudentProfile', {
      classId: session.classId,
      studentId: id,
    });
  }

  function renderTab() {
    if (tab === 'students') {
      return <StudentList students={students} onSelect={setStudentId} />;
    }
    if (!isScored) {
      return <DistributionList results={results} onSelect={setStudentId} />;
    }
    return tab === 'questions' ? (
      <QuestionList questions={questions} onSelect={setQuestionId} />
    ) : (
      <StandardList results={results} />
    );
  }

  return (
    <>
      {session.state === 'live' && (
        <Notice tone="answered" message={t('results.stillLive')} />
      )}
      <HeroRingCard
        percent={isScored ? results.averagePct : answeredPct}
        title={t(isScored ? 'results.classAverage' : 'results.participation')}
        caption={t('results.studentsAnswered', {
          participantCount,
          count: eligibleCount,
        })}
      />
      <LowestAccuracyCard results={results} onSelectStudent={openProfile} />
      <SegmentedControl
        options={tabs.map(value => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
      {renderTab()}
      {isScored && <FeedbackSwitch session={session} />}
      <QuestionSheet
        sessionId={session.id}
        question={questions.find(question => question.id === questionId)}
        onClose={() => setQuestionId(undefined)}
        onSelectStudent={openProfile}
      />
      <StudentAnswersSheet
        student={students.find(student => student.studentId === studentId)}
        questions={questions}
        onClose={() => setStudentId(undefined)}
        onOpenProfile={openProfile}
      />
    </>
  );
}
