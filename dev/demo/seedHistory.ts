import { addMilliseconds, MINUTE_MS } from '../../server/src/clock';
import { responses } from '../../server/src/db/schema';
import { parseAnswer } from '../../server/src/modules/responses/parseAnswer';
import { scoreAnswer } from '../../server/src/modules/scoring';
import { launchQuestions } from '../../server/src/modules/sessions/questionRunService';
import {
  createSession,
  endSession,
  startSession,
} from '../../server/src/modules/sessions/sessionService';
import { chooseAnswer } from './chooseAnswer';
import type { DemoAssessment } from './content/questions';
import { getAbility } from './content/students';
import { DEMO_STUDENT_NAME } from './logins';
import { getPastDate, TERM_DAY_COUNT, type SeedContext } from './seedContext';
import type { Library } from './seedLibrary';
import type { DemoClass } from './seedSchool';

const ABSENCE_PROBABILITY = 0.06;
const UNANSWERED_PROBABILITY = 0.02;
// How much the probability of a correct answer grows over the term.
const TERM_GROWTH = 0.22;
const FORMAT_OFFSETS = {
  launch: -0.08,
  exitTicket: -0.03,
  poll: 0,
  quiz: 0.03,
  exam: 0.02,
};

const HOLIDAYS = ['1-1', '7-4', '12-24', '12-25', '12-31'];

function isSchoolDay(date: Date): boolean {
  const isWeekend = date.getDay() === 0 || date.getDay() === 6;
  return (
    !isWeekend && !HOLIDAYS.includes(`${date.getMonth() + 1}-${date.getDate()}`)
  );
}

/** The term's school days at `hour`, oldest first. Today is not included. */
function listSchoolDays(hour: number): Date[] {
  return Array.from({ length: TERM_DAY_COUNT - 1 }, (_, index) =>
    getPastDate(TERM_DAY_COUNT - 1 - index, hour),
  ).filter(isSchoolDay);
}

async function seedSession(
  context: SeedContext,
  { id: classId, teacherId, students }: DemoClass,
  assessmentId: string,
  content: DemoAssessment,
  probabilityOffset: number,
) {
  const { db, clock, random } = context;
  const { id } = await createSession(context, teacherId, {
    classId,
    assessmentId,
    launchMode: 'concurrent',
    showFeedback: content.format !== 'exam',
  });
  const { questions } = await startSession(context, teacherId, id);
  const runs = await launchQuestions(
    context,
    teacherId,
    id,
    questions.map(question => question.id),
  );
  const presentStudents = students.filter(
    ({ displayName }) =>
      displayName === DEMO_STUDENT_NAME || random() > ABSENCE_PROBABILITY,
  );

  // One insert per session: the answer route would need a request per response.
  const rows = questions.flatMap((question, index) => {
    const run = runs[index];
    const demoQuestion = content.questions[index];
    if (!run || !demoQuestion) {
      throw new Error(`"${content.title}" has no question at index ${index}`);
    }
    const rules = { ...question, tolerance: null };
    return presentStudents
      .filter(() => random() > UNANSWERED_PROBABILITY)
      .map(student => {
        const probability = getAbility(student.displayName) + probabilityOffset;
        const answer = chooseAnswer(demoQuestion, probability, random);
        const normalizedAnswer = parseAnswer(rules, answer, 'answer');
        return {
          questionRunId: run.id,
          studentId: student.id,
          answer,
          normalizedAnswer,
          submittedAt: addMilliseconds(
            clock.now(),
            (index + random()) * MINUTE_MS,
          ),
          ...scoreAnswer(rules, normalizedAnswer),
        };
      });
  });
  await db.insert(responses).values(rows);

  clock.set(addMilliseconds(clock.now(), (questions.length + 1) * MINUTE_MS));
  await endSession(context, teacherId, id);
}

/** Spreads one session per assessment over the term, ending on the last school day. */
export async function seedHistory(
  context: SeedContext,
  library: Library,
  demoClass: DemoClass,
  term: DemoAssessment[],
) {
  const schoolDays = listSchoolDays(demoClass.startHour);
  for (const [index, content] of term.entries()) {
    const termProgress = index / (term.length - 1);
    const [startedAt = new Date()] = schoolDays.slice(
      Math.round(termProgress * (schoolDays.length - 1)),
    );
    context.clock.set(startedAt);
    await seedSession(
      context,
      demoClass,
      await library.saveAssessment(demoClass.teacherId, content),
      content,
      (termProgress - 0.6) * TERM_GROWTH + FORMAT_OFFSETS[content.format],
    );
  }
}
