import { expect, test } from './harness';
import { getVariants } from './harness/variants';
import {
  choiceQuestion,
  createStudentSession,
  getChoice,
  getHeading,
  numericQuestion,
  pressLiveBanner,
} from './support/answering';
import { pressButton } from './support/interactions';
import {
  openAllQuestions,
  openQuestion,
  submitResponse,
} from './support/sessions';

/** The numeric question, below the result of the multiple-choice one. */
async function openQuestionBelowResult(openDevice, variant) {
  const { teacher, student, session } = await createStudentSession();
  const questionRun = await openQuestion(teacher, session);
  await submitResponse(student, questionRun, choiceQuestion.correct);
  await openQuestion(teacher, session, 1);
  const device = await openDevice(student, variant);
  await pressLiveBanner(device.page);
  await device.page.getByText('Correct!').waitFor();
  return device;
}

function expectPromptInView(page) {
  return expect(getHeading(page, numericQuestion.prompt)).toBeInViewport({
    ratio: 1,
  });
}

for (const variant of getVariants('default,narrow,large-text')) {
  test.describe(variant.name, () => {
    test('shows the whole prompt between the previous result and the keypad', async ({
      openDevice,
    }) => {
      const { page } = await openQuestionBelowResult(openDevice, variant);

      await expectPromptInView(page);
    });

    test('shows the whole prompt with question tabs and the offline notice', async ({
      openDevice,
    }) => {
      const { teacher, student, session } = await createStudentSession(
        [numericQuestion, choiceQuestion],
        { launchMode: 'concurrent' },
      );
      await openAllQuestions(teacher, session);
      const { page, goOffline } = await openDevice(student, variant);
      await pressLiveBanner(page);
      await getHeading(page, numericQuestion.prompt).waitFor();

      await goOffline();

      await page.getByText('Reconnect to answer').waitFor();
      await expectPromptInView(page);
    });

    test('expands the previous result to show its explanation', async ({
      openDevice,
    }) => {
      const { page } = await openQuestionBelowResult(openDevice, variant);

      await pressButton(page, 'Question 1, Correct!, see more');

      await expect(page.getByText(choiceQuestion.explanation)).toBeInViewport();
    });
  });
}

test('shows "Submitted" without scrolling after a long prompt', async ({
  openDevice,
}) => {
  const prompt = `${choiceQuestion.prompt} `.repeat(16);
  const { teacher, student, session } = await createStudentSession([
    { ...choiceQuestion, prompt },
  ]);
  await openQuestion(teacher, session);
  const { page } = await openDevice(student);
  await pressLiveBanner(page);
  await getChoice(page, 'D').click();

  await pressButton(page, 'Submit');

  await expect(getHeading(page, 'Submitted')).toBeInViewport({ ratio: 1 });
});
