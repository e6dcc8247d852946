import { describe, expect, it } from 'vitest';
import { createBatchedCall } from '../src/db/batching.ts';

/** Upper-cases words, batched by their first letter. */
function createUpperCaseCall(onBatch = async (words: string[]) => words) {
  const batches: string[][] = [];
  const call = createBatchedCall(
    (word: string) => word[0],
    async words => {
      batches.push(words);
      await onBatch(words);
      return word => word.toUpperCase();
    },
  );
  return { call, batches };
}

describe('createBatchedCall', () => {
  it('gives each call its own output', async () => {
    const { call } = createUpperCaseCall();

    expect(await Promise.all(['a1', 'a2'].map(call))).toEqual(['A1', 'A2']);
  });

  it('merges concurrent calls by key', async () => {
    const { call, batches } = createUpperCaseCall();

    await Promise.all(['a1', 'b1', 'a2'].map(call));

    expect(batches).toEqual([['a1', 'a2'], ['b1']]);
  });

  it('puts a call made during a batch in the next batch', async () => {
    let laterCall;
    const { call, batches } = createUpperCaseCall(async words => {
      laterCall ??= call('a2');
      return words;
    });

    await call('a1');
    await laterCall;

    expect(batches).toEqual([['a1'], ['a2']]);
  });

  it('rejects only the calls of a failed batch', async () => {
    const { call } = createUpperCaseCall(async words =>
      words.includes('a1') ? Promise.reject(new Error('failed')) : words,
    );

    await expect(call('a1')).rejects.toThrow('failed');
    await expect(call('a2')).resolves.toBe('A2');
  });
});
