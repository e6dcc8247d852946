import { limits } from '../../src/services/api/generated/limits';
import { capture, createTeacher, expect, test } from '../harness';
import { pressLiveBanner } from '../support/answering';
import {
  buildQuestion,
  createAssessment,
  createTarget,
} from '../support/assessments';
import { createClass, enrollStudents } from '../support/classes';
import { pressButton, pressTab } from '../support/interactions';
import {
  getTile,
  openLiveScreen,
  selectLiveTab,
  submitAnswers,
} from '../support/liveClass';
import { completeSession, createGoal } from '../support/progress';
import {
  closeQuestionRun,
  endSession,
  openQuestion,
  startSession,
  submitResponse,
} from '../support/sessions';
import { buildText } from '../support/text';

const prompt = buildText('Explain', limits.promptMaxLength);
const textAnswer = buildText('I think', limits.answerMaxLength);
const choices = Array.from({ length: limits.maxChoices }, (_, index) =>
  buildText(`Choice ${index + 1}`, limits.choiceMaxLength),
);

/** A class with one ended session and one live one, with every text at its limit. */
async function createLongTextSession() {
  const teacher = await createTeacher(
    buildText('Dr.', limits.displayNameMaxLength),
  );
  const schoolClass = await createClass(teacher, {
    name: buildText('Period 3', limits.classNameMaxLength),
  });
  const students = await enrollStudents(
    schoolClass,
    ['Maximiliana-Guadalupe', 'Oluwadamilare', 'Bo'].map(name =>
      buildText(name, limits.displayNameMaxLength),
    ),
  );
  const target = await createTarget(teacher, {
    code: 'RATIOS-'.padEnd(limits.targetCodeMaxLength, 'PROPORTIONS'),
    description: buildText('Compare', limits.targetDescriptionMaxLength),
  });
  const assessment = await createAssessment(teacher, {
    title: buildText('Unit rates', limits.assessmentTitleMaxLength),
    questions: [
      { choices, correct: choices[0] },
      { type: 'text', choices: [], correct: choices[0] },
      { type: 'numeric', choices: [] },
    ].map(fields =>
      buildQuestion({
        prompt,
        explanation: buildText('Divide', limits.explanationMaxLength),
        points: limits.maxPoints,
        standardIds: [target.id],
        ...fields,
      }),
    ),
  });
  const sessionInput = { classId: schoolClass.id, assessmentId: assessment.id };
  const [student] = students;
  await completeSession({ teacher, student, sessionInput }, [
    ...choices.slice(0, 2),
    '25',
  ]);
  await createGoal(student, { standardId: target.id });
  const session = await startSession(teacher, sessionInput);
  const questionRun = await openQuestion(teacher, session);
  return { teacher, student, students, schoolClass, session, questionRun };
}

test('student screens, longest text', async ({ openDevice, t }) => {
  const { teacher, student, session, questionRun } =
    await createLongTextSession();
  const { page } = await openDevice(student);
  await page.getByText(t('studentHome:banner.action')).waitFor();
  await capture(page, 'student-home-long');
  await pressTab(page, t('tabs.progress'));
  await page.getByText(t('progress:skills')).waitFor();
  await capture(page, 'progress-long');
  await pressTab(page, t('tabs.goals'));
  await page.getByText(t('goals:target', { percent: '80' })).waitFor();
  await capture(page, 'goals-long');

  await pressTab(page, t('tabs.home'));
  await pressLiveBanner(page);
  await page.getByRole('radio').first().click();
  await capture(page, 'answer-long-choices');
  await submitResponse(student, questionRun, choices[1]);
  await closeQuestionRun(teacher, questionRun);
  await page.getByText(t('answer:outcomes.wrong')).waitFor();
  await capture(page, 'answer-long-feedback');

  await openQuestion(teacher, session, 2);
  await pressButton(page, t('answer:dismissResult'));
  await pressButton(page, '7');
  await capture(page, 'answer-long-numeric');
  await endSession(teacher, session);
  await page.getByText(t('answer:ended')).waitFor();
  await capture(page, 'answer-long-ended');
});

test('live screen, longest text', async ({ openDevice, t }) => {
  const { teacher, students, schoolClass, session, questionRun } =
    await createLongTextSession();
  await submitAnswers(students, questionRun, choices);
  const { page } = await openDevice(teacher);
  await pressButton(page, t('classes:home.startSessionIn', schoolClass));
  await page.getByRole('radio', { name: /^Unit rates/ }).waitFor();
  await capture(page, 'live-long-start');
  await page.keyboard.press('Escape');

  await openLiveScreen(page);
  await getTile(page, 'Oluwadamilare.*').waitFor();
  await capture(page, 'live-long-grid');
  await getTile(page, 'Oluwadamilare.*').click();
  await capture(page, 'live-long-student');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressButton(page, t('live:presentation.open'));
  await capture(page, 'live-long-presentation');
  await pressButton(page, t('live:presentation.exit'));
  await pressButton(page, t('live:presentation.showNames'));

  const textRun = await openQuestion(teacher, session, 1);
  await submitAnswers(students, textRun, [textAnswer, textAnswer, 'ratio']);
  await selectLiveTab(page, t('live:tabs.answers'));
  await page.getByText('I think').last().waitFor();
  await capture(page, 'live-long-answers');
  await selectLiveTab(page, t('live:tabs.groups'));
  await capture(page, 'live-long-groups');
});
