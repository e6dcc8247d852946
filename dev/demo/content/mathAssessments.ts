import * as skills from './mathSkills';
import { buildExam, buildLessonSeries, buildWarmUp } from './mathSkills';
import {
  buildChoiceQuestion,
  buildTextQuestion,
  tagQuestions,
  type DemoAssessment,
} from './questions';

export const reflectionTarget = {
  code: 'Reflect',
  description: 'I can tell how well I understand a lesson',
};

const confidencePoll: DemoAssessment = {
  title: 'How sure do you feel?',
  format: 'poll',
  questions: tagQuestions(reflectionTarget.code, [
    {
      type: 'mc',
      prompt: 'How sure do you feel about today’s lesson?',
      choices: [
        'I could teach it',
        'I’ve got it',
        'Almost there',
        'I need help',
      ],
      correct: null,
      otherAnswers: [
        'I’ve got it',
        'Almost there',
        'I could teach it',
        'I need help',
      ],
      explanation: null,
    },
  ]),
};

/** Today's exit ticket: it is in the library and has no session yet. */
export const unitRatesExitTicket: DemoAssessment = {
  title: 'Unit rates',
  format: 'exitTicket',
  questions: [
    ...tagQuestions('6.RP.A.1', [
      buildChoiceQuestion(
        'Which ratio is equivalent to 2:3?',
        ['4:6', '3:2', '4:5', '2:6'],
        'Multiply both numbers by 2: 2 × 2 = 4 and 3 × 2 = 6.',
      ),
    ]),
    ...tagQuestions('6.RP.A.2', [
      {
        type: 'mc',
        prompt: 'A car travels 150 miles on 6 gallons. What is the unit rate?',
        choices: [
          '6 miles per gallon',
          '25 miles per gallon',
          '0.04 miles per gallon',
          '900 miles per gallon',
        ],
        correct: '25 miles per gallon',
        otherAnswers: [
          '0.04 miles per gallon',
          '6 miles per gallon',
          '900 miles per gallon',
        ],
        explanation:
          'A unit rate tells you how much for one. Divide 150 miles by 6 gallons to get the miles for 1 gallon.',
      },
      buildTextQuestion(
        'What do we call a rate with a denominator of 1?',
        ['unit rate', 'a unit rate', 'ratio', 'proportion'],
        '“Unit” means one, so a unit rate compares a quantity with 1 of another.',
      ),
    ]),
  ],
};

/** Each list is one class's term, oldest first. */
export const gradeSixTerm: DemoAssessment[] = [
  ...buildLessonSeries(skills.commonFactors),
  ...buildLessonSeries(skills.decimals),
  ...buildLessonSeries(skills.exponents),
  buildExam('Number sense unit test', [
    skills.commonFactors,
    skills.decimals,
    skills.exponents,
  ]),
  ...buildLessonSeries(skills.oneStepEquations),
  ...buildLessonSeries(skills.area),
  ...buildLessonSeries(skills.ratioLanguage),
  ...buildLessonSeries(skills.unitRates),
  confidencePoll,
  buildExam('Ratios unit test', [
    skills.ratioLanguage,
    skills.unitRates,
    skills.oneStepEquations,
    skills.area,
  ]),
  buildWarmUp(skills.dividingFractions),
];

export const preAlgebraTerm: DemoAssessment[] = [
  ...buildLessonSeries(skills.addingIntegers),
  ...buildLessonSeries(skills.percents),
  confidencePoll,
  ...buildLessonSeries(skills.twoStepEquations),
  buildExam('Pre-Algebra midterm', [
    skills.addingIntegers,
    skills.percents,
    skills.twoStepEquations,
  ]),
];
