import type { ResponseCounts, Tile } from './schemas.ts';

interface TileResponse {
  answer: string;
  normalizedAnswer: string;
  isCorrect: boolean | null;
  revision: number;
}

function getTileState(response?: TileResponse): Tile['state'] {
  if (!response) {
    return 'waiting';
  }
  if (response.isCorrect === null) {
    return 'answered';
  }
  return response.isCorrect ? 'correct' : 'wrong';
}

export function createTile(studentId: string, response?: TileResponse): Tile {
  return {
    studentId,
    state: getTileState(response),
    answer: response?.answer ?? null,
    normalizedAnswer: response?.normalizedAnswer ?? null,
    revision: response?.revision ?? 0,
  };
}

export function countTiles(tiles: Tile[]): ResponseCounts {
  return {
    enrolledCount: tiles.length,
    answeredCount: tiles.filter(tile => tile.state !== 'waiting').length,
    correctCount: tiles.filter(tile => tile.state === 'correct').length,
  };
}
