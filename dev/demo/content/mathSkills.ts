import {
  buildChoiceQuestion,
  buildNumericQuestion,
  buildTrueFalseQuestion,
  tagQuestions,
  type DemoAssessment,
  type DemoQuestion,
} from './questions';

interface MathSkill {
  title: string;
  standardCode: string;
  /** `a` and `b` are coprime, and 2 <= a < b. */
  buildQuestions: (a: number, b: number) => DemoQuestion[];
}

export const commonFactors: MathSkill = {
  title: 'Factors and multiples',
  standardCode: '6.NS.B.4',
  buildQuestions: (a, b) => [
    buildChoiceQuestion(
      `What is the greatest common factor of ${6 * a} and ${6 * b}?`,
      [6, 3, 6 * a * b, 2],
      `${6 * a} = 6 × ${a} and ${6 * b} = 6 × ${b}, and ${a} and ${b} share no factor.`,
    ),
    buildNumericQuestion(
      `What is the least common multiple of ${2 * a} and ${2 * b}?`,
      [2 * a * b, 4 * a * b, 2],
      'List the multiples of both numbers and take the first that they share.',
    ),
    buildTrueFalseQuestion(
      `${4 * a} + ${4 * b} has the same value as 4(${a} + ${b}).`,
      true,
    ),
  ],
};

export const decimals: MathSkill = {
  title: 'Decimal operations',
  standardCode: '6.NS.B.3',
  buildQuestions: (a, b) => [
    buildNumericQuestion(
      `What is 0.${a} × 0.${b}?`,
      [(a * b) / 100, (a * b) / 10, (a + b) / 10],
      'Tenths times tenths gives hundredths.',
    ),
    buildChoiceQuestion(
      `What is ${b}.2 + ${a}.35?`,
      [`${a + b}.55`, `${a + b}.37`, `${a + b + 1}.55`, `${a + b}.055`],
      'Line up the decimal points before you add.',
    ),
    buildNumericQuestion(
      `A ribbon ${(a * b) / 10} m long is cut into pieces of 0.${a} m. How many pieces are there?`,
      [b, b / 10, b * 10],
    ),
  ],
};

export const exponents: MathSkill = {
  title: 'Exponents',
  standardCode: '6.EE.A.1',
  buildQuestions: (a, b) => [
    buildChoiceQuestion(
      `What is the value of ${b}³?`,
      [b ** 3, b * 3, b + 3, b ** 2],
      `${b}³ means ${b} × ${b} × ${b}.`,
    ),
    buildNumericQuestion(
      `Evaluate ${a} + ${b}².`,
      [a + b ** 2, (a + b) ** 2, a + b * 2],
      'Work out the exponent before you add.',
    ),
    buildTrueFalseQuestion(`${b}⁴ means ${b} × 4.`, false),
  ],
};

export const oneStepEquations: MathSkill = {
  title: 'One-step equations',
  standardCode: '6.EE.B.7',
  buildQuestions: (a, b) => [
    buildNumericQuestion(
      `Solve x + ${b} = ${a * b}.`,
      [a * b - b, a * b + b, a],
      `Subtract ${b} from both sides.`,
    ),
    buildNumericQuestion(
      `Solve ${a}x = ${a * b}.`,
      [b, a * b - a, a * a * b],
      `Divide both sides by ${a}.`,
    ),
    buildChoiceQuestion(
      `${b} tickets cost $${b * 12}. Which equation gives the price p of one ticket?`,
      [
        `${b}p = ${b * 12}`,
        `p + ${b} = ${b * 12}`,
        `p ÷ ${b} = ${b * 12}`,
        `${b * 12}p = ${b}`,
      ],
    ),
  ],
};

export const area: MathSkill = {
  title: 'Area',
  standardCode: '6.G.A.1',
  buildQuestions: (a, b) => [
    buildNumericQuestion(
      `A triangle has a base of ${2 * a} cm and a height of ${b} cm. What is its area in square centimeters?`,
      [a * b, 2 * a * b, 2 * a + b],
      'A triangle is half of a rectangle with the same base and height.',
    ),
    buildChoiceQuestion(
      `A parallelogram has a base of ${b} m, a height of ${a} m and a slanted side of ${a + 1} m. What is its area?`,
      [`${a * b} m²`, `${(a + 1) * b} m²`, `${(a * b) / 2} m²`, `${a + b} m²`],
      'Multiply the base by the height, not by the slanted side.',
    ),
    buildTrueFalseQuestion(
      `Every triangle with a base of ${a} and a height of ${b} has the same area.`,
      true,
    ),
  ],
};

export const ratioLanguage: MathSkill = {
  title: 'Ratio',
  standardCode: '6.RP.A.1',
  buildQuestions: (a, b) => [
    buildChoiceQuestion(
      `A bowl holds ${a} apples and ${b} oranges. What is the ratio of oranges to apples?`,
      [`${b}:${a}`, `${a}:${b}`, `${b}:${a + b}`, `${a}:${a + b}`],
      'The order of the numbers follows the order of the words.',
    ),
    buildTrueFalseQuestion(
      `A team wins ${a} games and loses ${b}. Its ratio of wins to games played is ${a}:${b}.`,
      false,
      `The team played ${a + b} games, so the ratio is ${a}:${a + b}.`,
    ),
    buildNumericQuestion(
      `There are ${a} cats for every ${b} dogs. How many dogs are there for ${a * 4} cats?`,
      [b * 4, b + a * 3, a * b],
    ),
  ],
};

export const unitRates: MathSkill = {
  title: 'Speed and unit price',
  standardCode: '6.RP.A.2',
  buildQuestions: (a, b) => [
    buildNumericQuestion(
      `${b} notebooks cost $${a * b}. How many dollars does one cost?`,
      [a, `1/${a}`, a * b - b],
      'Divide the cost by the number of notebooks.',
    ),
    buildChoiceQuestion(
      `A cyclist rides ${a * b * 2} miles in ${a} hours. What is her speed?`,
      [
        `${b * 2} miles per hour`,
        `${b * 2} hours per mile`,
        `${a * a * b * 2} miles per hour`,
        `${a} miles per hour`,
      ],
    ),
    buildNumericQuestion(
      `A recipe uses ${a} cups of flour for ${b} batches. How many cups is that per batch?`,
      [`${a}/${b}`, `${b}/${a}`, b - a],
      'Cups per batch means cups divided by batches.',
    ),
  ],
};

export const dividingFractions: MathSkill = {
  title: 'Dividing fractions',
  standardCode: '6.NS.A.1',
  buildQuestions: (a, b) => [
    buildNumericQuestion(
      `What is ${a} ÷ 1/${b}?`,
      [a * b, `${a}/${b}`, `1/${a * b}`],
      `Each whole holds ${b} pieces of size 1/${b}.`,
    ),
    buildTrueFalseQuestion(`${b} ÷ 1/${a} is less than ${b}.`, false),
    buildNumericQuestion(
      `What is 1/${a} ÷ 1/${b}?`,
      [`${b}/${a}`, `1/${a * b}`, `${a}/${b}`],
      'Multiply by the reciprocal of the second fraction.',
    ),
  ],
};

export const addingIntegers: MathSkill = {
  title: 'Adding integers',
  standardCode: '7.NS.A.1',
  buildQuestions: (a, b) => [
    buildNumericQuestion(`What is ${a} − ${b}?`, [a - b, b - a, -a - b]),
    buildNumericQuestion(
      `What is −${a} − (−${b})?`,
      [b - a, -a - b, a - b],
      'Subtracting a negative number is the same as adding its opposite.',
    ),
    buildChoiceQuestion(
      `It is −${b} °F, and the temperature falls by ${a} degrees. What is it now?`,
      [`−${a + b} °F`, `−${b - a} °F`, `${b - a} °F`, `${a + b} °F`],
    ),
  ],
};

export const percents: MathSkill = {
  title: 'Percent change',
  standardCode: '7.RP.A.3',
  buildQuestions: (a, b) => [
    buildNumericQuestion(
      `A $${b * 10} jacket is ${a * 10}% off. What is the sale price in dollars?`,
      [b * (10 - a), a * b, (b - a) * 10],
      'Find the discount, then subtract it from the price.',
    ),
    buildChoiceQuestion(
      `A club grows from 20 members to ${20 + b}. What is the percent increase?`,
      [`${b * 5}%`, `${b}%`, `${100 + b * 5}%`, `${20 + b}%`],
    ),
    buildTrueFalseQuestion(
      `A price that rises ${a * 10}% and then falls ${a * 10}% ends where it started.`,
      false,
    ),
  ],
};

export const twoStepEquations: MathSkill = {
  title: 'Two-step equations',
  standardCode: '7.EE.B.4',
  buildQuestions: (a, b) => [
    buildNumericQuestion(
      `Solve ${a}x + ${a * 2} = ${a * b + a * 2}.`,
      [b, b + 4, b + 2],
      `Subtract ${a * 2} from both sides, then divide by ${a}.`,
    ),
    buildNumericQuestion(`Solve ${b}(x − ${a}) = ${b * 6}.`, [6 + a, 6 - a, 6]),
    buildChoiceQuestion(
      `A taxi costs $${b} plus $${a} a mile. Which expression gives the cost of m miles?`,
      [`${a}m + ${b}`, `${b}m + ${a}`, `${a + b}m`, `${a}(m + ${b})`],
    ),
  ],
};

export function buildWarmUp(skill: MathSkill): DemoAssessment {
  return {
    title: `${skill.title} warm-up`,
    format: 'launch',
    questions: tagQuestions(
      skill.standardCode,
      skill.buildQuestions(2, 5).slice(0, 2),
    ),
  };
}

export function buildLessonSeries(skill: MathSkill): DemoAssessment[] {
  return [
    buildWarmUp(skill),
    {
      title: `${skill.title} check`,
      format: 'exitTicket',
      questions: tagQuestions(skill.standardCode, skill.buildQuestions(3, 4)),
    },
    {
      title: `${skill.title} quiz`,
      format: 'quiz',
      questions: tagQuestions(skill.standardCode, skill.buildQuestions(4, 7)),
    },
  ];
}

export function buildExam(title: string, skills: MathSkill[]): DemoAssessment {
  return {
    title,
    format: 'exam',
    questions: skills.flatMap(skill =>
      tagQuestions(skill.standardCode, skill.buildQuestions(5, 8)),
    ),
  };
}
