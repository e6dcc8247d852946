import type { Schemas } from '../../services/api';

export type Tile = Schemas['Tile'];
export type TileState = Tile['state'];
export type QuestionRun = Schemas['QuestionRun'];
export type SessionQuestion = Schemas['SessionQuestion'];
export type SessionStudent = Schemas['SessionStudent'];

/** A run without the server's counts: every displayed figure is derived from the tiles. */
export interface TiledRun extends QuestionRun {
  tiles: Tile[];
}

/** The teacher's snapshot as the query cache holds it. */
export interface Snapshot extends Omit<
  Schemas['TeacherSnapshot'],
  'questionRuns'
> {
  questionRuns: TiledRun[];
  /** Add it to the device's clock to get the server's. */
  clockOffsetMs: number;
}

/** The part of a snapshot that neither an answer nor a mere refetch changes. */
export interface SessionOutline extends Omit<
  Snapshot,
  'questionRuns' | 'serverTime' | 'clockOffsetMs'
> {
  questionRuns: QuestionRun[];
}
