// prettier-ignore
export const GRADES = ['K', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'] as const;

export type Grade = (typeof GRADES)[number];

/** `grade` itself and every band that contains it, such as `6-8` and `K-12` for `7`. */
export function listGradeValues(grade: Grade) {
  const index = GRADES.indexOf(grade);
  const bands = GRADES.slice(0, index + 1).flatMap(lowest =>
    GRADES.slice(index).map(highest => `${lowest}-${highest}`),
  );
  return [grade, ...bands];
}
