import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import {
  buildAssessment,
  buildPage,
  buildQuestion,
  buildStandard,
} from '../../../../dev/testing/assessmentFixtures';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';

const assessment = buildAssessment({
  questions: [
    buildQuestion({ prompt: 'First' }),
    buildQuestion({ id: 'question-2', prompt: 'Second' }),
  ],
});

async function openEditor(responses = {}) {
  const app = await renderApp({
    role: 'teacher',
    responses: {
      'GET /assessments': buildPage(assessment),
      'GET /assessments/{id}': assessment,
      'PUT /assessments/{id}': assessment,
      ...responses,
    },
  });
  await pressTab('Library');
  await pressButton(/^Unit rates,/);
  await screen.findByText('Saved');
  return app;
}

function listPrompts() {
  return screen
    .getAllByText(/^(First|Second)$/)
    .map(text => text.props.children);
}

it('keeps a pasted title on one line', async () => {
  await openEditor();

  await userEvent.paste(screen.getByLabelText('Title'), 'Unit rates\r\nDay 2');

  expect(screen.getByLabelText('Title').props.value).toBe('Unit rates Day 2');
});

it('makes the return key of the wrapping title submit', async () => {
  await openEditor();

  expect(screen.getByLabelText('Title')).toHaveProp(
    'submitBehavior',
    'blurAndSubmit',
  );
});

describe('the question list', () => {
  it('moves a question down from its menu', async () => {
    await openEditor();

    await pressButton(/delete question 1$/);
    await pressButton('Move down');

    expect(listPrompts()).toEqual(['Second', 'First']);
  });

  it('inserts a duplicate after its original', async () => {
    await openEditor();

    await pressButton(/delete question 1$/);
    await pressButton('Duplicate question');

    expect(listPrompts()).toEqual(['First', 'First', 'Second']);
  });

  it('restores a deleted question at its index with Undo', async () => {
    await openEditor();
    await pressButton(/delete question 1$/);
    await pressButton('Delete question');

    await pressButton('Undo');

    expect(listPrompts()).toEqual(['First', 'Second']);
  });
});

describe('the question editor', () => {
  it('keeps an edited choice across a change of type', async () => {
    await openEditor();
    await pressButton(/^Question 1,/);
    await userEvent.paste(screen.getByLabelText('Choice B'), 'Edited');

    await userEvent.press(screen.getByRole('radio', { name: 'Number' }));
    await userEvent.press(
      screen.getByRole('radio', { name: 'Multiple choice' }),
    );

    expect(screen.getByLabelText('Choice B')).toHaveDisplayValue('Edited');
  });

  it('adds a blank choice where one was removed', async () => {
    const questions = [buildQuestion({ choices: ['10', '25', '50'] })];
    await openEditor({
      'GET /assessments/{id}': buildAssessment({ questions }),
    });
    await pressButton(/^Question 1,/);
    await pressButton('Remove choice A');

    await pressButton('Add choice');

    const texts = screen
      .getAllByLabelText(/^Choice [A-F]$/)
      .map(field => field.props.value);
    expect(texts).toEqual(['25', '50', '']);
  });

  it('shows an error at the field that is missing', async () => {
    await openEditor();
    await pressButton(/^Question 1,/);
    await userEvent.press(screen.getByRole('radio', { name: 'True or false' }));

    await pressButton('Done');

    expect(
      screen.getByText('Mark one of the choices as correct'),
    ).toBeOnTheScreen();
  });

  it('shows the errors of an incomplete question when it is opened again', async () => {
    await openEditor();
    await pressButton(/^Question 1,/);
    await userEvent.press(screen.getByRole('radio', { name: 'Number' }));
    await pressButton('Back');

    await pressButton(/^Question 1,/);

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('adds no question when it is left blank', async () => {
    await openEditor();
    await pressButton('Add question');

    await pressButton('Done');

    expect(screen.queryByRole('button', { name: /^Question 3,/ })).toBeNull();
  });

  it('shows a renamed target on the question', async () => {
    const target = buildStandard({ framework: 'custom', subject: null });
    await openEditor({
      'GET /standards': buildPage(target),
      'PUT /standards/{id}': { ...target, code: 'LT 9' },
    });
    await pressButton(/^Question 1,/);
    await pressButton('Add a standard or target');
    await pressTab('My targets');
    await pressButton('Edit 6.RP.A.2');

    await userEvent.paste(await screen.findByLabelText('Code'), 'LT 9');
    await pressButton('Save');

    await pressButton(/^Done ·/);
    expect(
      await screen.findByRole('button', { name: 'Remove LT 9' }),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('keeps the correct answers when the format becomes poll', async () => {
    const { server } = await openEditor();

    await userEvent.press(screen.getByRole('radio', { name: 'Poll' }));

    await waitFor(() =>
      expect(server.getRequests('PUT /assessments/{id}')).toMatchObject([
        {
          body: {
            format: 'poll',
            questions: [{ correct: '25' }, { correct: '25' }],
          },
        },
      ]),
    );
  });

  it('names the question that the server refused', async () => {
    const fields = {
      'questions.1.prompt': { code: 'invalidCharacter' as const },
    };
    await openEditor({
      'PUT /assessments/{id}': createErrorResponse(400, 'invalidInput', {
        fields,
      }),
    });

    await userEvent.paste(screen.getByLabelText('Title'), 'Changed');

    expect(
      await screen.findByText(/Question 2: This has a character/),
    ).toBeOnTheScreen();
  });
});

describe('Start session', () => {
  it('offers the edit that was just typed', async () => {
    const saved = { ...assessment, title: 'Changed' };
    const { server } = await openEditor({ 'PUT /assessments/{id}': saved });
    await userEvent.paste(screen.getByLabelText('Title'), 'Changed');

    await pressButton('Start session');

    await screen.findByRole('heading', { name: 'Start session' });
    expect(server.getRequests('PUT /assessments/{id}')).toMatchObject([
      { body: { title: 'Changed' } },
    ]);
  });

  it('offers nothing while the edit is not saved', async () => {
    await openEditor({
      'PUT /assessments/{id}': createErrorResponse(500, 'internalError'),
    });
    await userEvent.paste(screen.getByLabelText('Title'), 'Changed');

    await pressButton('Start session');

    await screen.findByText(/^Kept on this device only/);
    expect(screen.queryByRole('heading', { name: 'Start session' })).toBeNull();
  });
});
