import {
  buildChoiceQuestion,
  buildTextQuestion,
  buildTrueFalseQuestion,
  tagQuestions,
  type DemoAssessment,
} from './questions';

const lessons: DemoAssessment[] = [
  {
    title: 'What is alive?',
    format: 'launch',
    questions: tagQuestions('MS-LS1-1', [
      buildTextQuestion('What is the smallest unit of life?', [
        'cell',
        'atom',
        'a cell',
        'molecule',
      ]),
      buildChoiceQuestion('Which of these is made of cells?', [
        'A mushroom',
        'A salt crystal',
        'A flame',
        'A cloud',
      ]),
      buildTrueFalseQuestion(
        'A living thing can be a single cell.',
        true,
        'Bacteria and amoebas live their whole lives as one cell.',
      ),
    ]),
  },
  {
    title: 'Parts of a cell',
    format: 'exitTicket',
    questions: tagQuestions('MS-LS1-2', [
      buildChoiceQuestion(
        'Which part controls what enters and leaves a cell?',
        ['Cell membrane', 'Cell wall', 'Nucleus', 'Vacuole'],
        'The wall only gives support. The membrane decides what passes.',
      ),
      buildChoiceQuestion('Which part releases energy from food?', [
        'Mitochondria',
        'Chloroplasts',
        'Nucleus',
        'Ribosomes',
      ]),
      buildTextQuestion('Which part holds the cell’s DNA?', [
        'nucleus',
        'nucleas',
        'brain',
      ]),
    ]),
  },
  {
    title: 'Plant and animal cells',
    format: 'quiz',
    questions: tagQuestions('MS-LS1-2', [
      buildTrueFalseQuestion(
        'Plant cells have mitochondria.',
        true,
        'Plants make sugar in chloroplasts and release its energy in mitochondria.',
      ),
      buildChoiceQuestion(
        'Which part does a plant cell have that an animal cell lacks?',
        ['Cell wall', 'Cell membrane', 'Cytoplasm', 'Nucleus'],
      ),
      buildChoiceQuestion('A plant wilts when which part loses water?', [
        'Vacuole',
        'Chloroplast',
        'Cell wall',
        'Nucleus',
      ]),
    ]),
  },
  {
    title: 'Body systems',
    format: 'exitTicket',
    questions: tagQuestions('MS-LS1-3', [
      buildChoiceQuestion('Which list goes from smallest to largest?', [
        'Cell, tissue, organ, system',
        'Tissue, cell, organ, system',
        'Cell, organ, tissue, system',
      ]),
      buildChoiceQuestion(
        'Which system carries oxygen from the lungs to the muscles?',
        ['Circulatory', 'Respiratory', 'Nervous', 'Digestive'],
      ),
      buildTrueFalseQuestion('The skin is an organ.', true),
    ]),
  },
  {
    title: 'Photosynthesis',
    format: 'exitTicket',
    questions: tagQuestions('MS-LS1-6', [
      buildChoiceQuestion(
        'Where does most of a tree’s dry mass come from?',
        ['The air', 'The soil', 'Sunlight', 'Fertilizer'],
        'Trees build wood from the carbon dioxide in the air.',
      ),
      buildTextQuestion('Which gas do plants release during photosynthesis?', [
        'oxygen',
        'carbon dioxide',
        'O2',
      ]),
      buildTrueFalseQuestion(
        'Plants take in their food through their roots.',
        false,
      ),
    ]),
  },
  {
    title: 'Food webs',
    format: 'quiz',
    questions: tagQuestions('MS-LS2-3', [
      buildChoiceQuestion('What does an arrow in a food web show?', [
        'Where energy flows',
        'Who hunts whom',
        'Who is larger',
        'Where animals move',
      ]),
      buildTextQuestion(
        'What do we call an organism that makes its own food?',
        ['producer', 'plant', 'consumer'],
      ),
      buildTrueFalseQuestion(
        'Decomposers return matter to the ecosystem.',
        true,
      ),
    ]),
  },
];

export const lifeScienceTerm: DemoAssessment[] = [
  ...lessons,
  {
    title: 'Life science unit test',
    format: 'exam',
    questions: lessons.flatMap(lesson => lesson.questions.slice(0, 2)),
  },
];
