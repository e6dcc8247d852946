import { createClassOf, runSession } from '../support/analytics';

const STUDENT_NAMES = [
  'Dante Reed',
  'Jada Williams',
  'Liam Nguyen',
  'Maximiliana Guadalupe Hernández-Villanueva de la Cruz Ortega',
  'Ava Thompson',
  'Noah Patel',
  'Sofía Muñoz',
  'Ethan Kim',
  'Zoe Carter',
  'Omar Haddad',
];

const SESSIONS = [
  ['Ratio language', '6.RP.A.1'],
  ['Ratio tables', '6.RP.A.3'],
  ['Dividing fractions', '6.NS.A.1'],
  ['Rates warm-up', '6.RP.A.2'],
  ['Ratios quiz', '6.RP.A.1'],
  ['Exponents', '6.EE.A.1'],
  ['Long division', '6.NS.B.2'],
  ['Unit rates', '6.RP.A.2'],
] as const;

const QUESTIONS = [
  {
    prompt: 'Which ratio is equivalent to 2:3?',
    choices: ['4:6', '3:2', '2:6'],
    correct: '4:6',
  },
  {
    prompt: 'A car travels 150 miles on 6 gallons. What is its unit rate?',
    choices: ['25 miles per gallon', '0.04 miles per gallon', '900 miles'],
    correct: '25 miles per gallon',
  },
  {
    type: 'text',
    prompt: 'What do we call a rate with a denominator of 1?',
    choices: [],
    correct: 'unit rate',
  },
];

const WRONG_ANSWERS = ['3:2', '0.04 miles per gallon', 'ratio'];

/** Later students and later sessions do better. The last student is always absent. */
function chooseAnswers(studentIndex: number, sessionIndex: number) {
  return QUESTIONS.map(({ correct }, index) => {
    if (studentIndex === STUDENT_NAMES.length - 1) {
      return null;
    }
    const noise = (studentIndex * 7 + sessionIndex * 5 + index * 3) % 8;
    const level = studentIndex + sessionIndex / 3 + noise;
    const wrongAnswer = level < 4 && index === 2 ? null : WRONG_ANSWERS[index];
    return level >= (index === 1 ? 8 : 6) ? correct : (wrongAnswer ?? null);
  });
}

export async function createHistory() {
  const fixture = await createClassOf(STUDENT_NAMES);
  const { teacher, schoolClass, students, target } = fixture;
  for (const [sessionIndex, [title, code]] of SESSIONS.entries()) {
    const { items } = await teacher.api.get(`/standards?query=${code}`);
    const isLast = sessionIndex === SESSIONS.length - 1;
    await runSession(fixture, {
      title,
      daysAgo: (SESSIONS.length - sessionIndex) * 3,
      questions: QUESTIONS.map((question, index) => ({
        ...question,
        standardIds: [items[0].id, ...(isLast && !index ? [target.id] : [])],
      })),
      answers: students.map((_, index) => chooseAnswers(index, sessionIndex)),
    });
  }
  await runSession(fixture, {
    title: 'Confidence check',
    format: 'poll',
    daysAgo: 1,
    questions: [
      { prompt: 'How sure are you?', choices: ['Sure', 'Not yet'] },
    ].map(question => ({ ...question, correct: null })),
    answers: [['Not yet'], ['Sure'], ['Sure'], ['Not yet'], ['Sure']],
  });
  await teacher.api.post(`/classes/${schoolClass.id}/flags`, {
    studentId: students[0]?.user.id,
    note: 'Divides gallons by miles',
  });
  return fixture;
}
