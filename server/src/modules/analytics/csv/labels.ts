const english = {
  student: 'Student',
  score: 'Score (%)',
  earnedPoints: 'Points earned',
  possiblePoints: 'Points possible',
  average: 'Average (%)',
  overallMastery: 'Overall mastery (%)',
  question: 'Question',
  points: 'Points',
  true: 'True',
  false: 'False',
  noAnswers: 'No answers',
  joinedLater: 'Joined later',
  skipped: 'Skipped',
  notEnoughData: 'Not enough data',
  gradebook: 'Gradebook',
  mastery: 'Mastery',
};

export type CsvLabels = typeof english;

const spanish: CsvLabels = {
  student: 'Estudiante',
  score: 'Puntaje (%)',
  earnedPoints: 'Puntos obtenidos',
  possiblePoints: 'Puntos posibles',
  average: 'Promedio (%)',
  overallMastery: 'Dominio general (%)',
  question: 'Pregunta',
  points: 'Puntos',
  true: 'Verdadero',
  false: 'Falso',
  noAnswers: 'Sin respuestas',
  joinedLater: 'Se unió después',
  skipped: 'Omitida',
  notEnoughData: 'Datos insuficientes',
  gradebook: 'Calificaciones',
  mastery: 'Dominio',
};

export const csvLabels = { en: english, es: spanish };
