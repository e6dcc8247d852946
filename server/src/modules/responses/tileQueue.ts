import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Publisher } from '../../realtime/publisher.ts';
import { getTeacherRoom } from '../../realtime/rooms.ts';
import type { Tile } from './schemas.ts';
import { countResponses } from './statements.ts';

interface QuestionRunIds {
  sessionId: string;
  classId: string;
  questionRunId: string;
}

interface Dependencies {
  pool: Pool;
  publisher: Publisher;
  logger: Logger;
}

/**
 * Publishes committed tiles to the teacher with their run's counts. One count
 * per run is in flight, and a tile that arrives meanwhile waits for the next,
 * so a burst shares a few counts and its last event includes every answer.
 */
export function createTileQueue({ pool, publisher, logger }: Dependencies) {
  const pendingTilesByRunId = new Map<string, Tile[]>();

  async function publishTiles(ids: QuestionRunIds, tiles: Tile[]) {
    const { sessionId, classId, questionRunId } = ids;
    const room = getTeacherRoom(sessionId);
    try {
      const responseCounts = await countResponses(pool, classId, questionRunId);
      for (const tile of tiles) {
        publisher.publish(room, 'responseReceived', {
          sessionId,
          questionRunId,
          tile,
          responseCounts,
        });
      }
    } catch (err) {
      logger.error({ err, questionRunId }, 'response count failed');
      // The answers are stored, so a refetch of the snapshot shows them.
      publisher.publish(room, 'sessionUpdated', { sessionId, classId });
    }
  }

  async function drainTiles(ids: QuestionRunIds, pendingTiles: Tile[]) {
    pendingTilesByRunId.set(ids.questionRunId, pendingTiles);
    while (pendingTiles.length > 0) {
      await publishTiles(ids, pendingTiles.splice(0));
    }
    pendingTilesByRunId.delete(ids.questionRunId);
  }

  return {
    enqueueTile(ids: QuestionRunIds, tile: Tile) {
      const pendingTiles = pendingTilesByRunId.get(ids.questionRunId);
      if (pendingTiles) {
        pendingTiles.push(tile);
      } else {
        void drainTiles(ids, [tile]);
      }
    },
  };
}

export type TileQueue = ReturnType<typeof createTileQueue>;
