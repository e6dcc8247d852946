import { expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createTextSchema } from '../../src/http/schemas.ts';

const oversizedText = 'x'.repeat(11);

it('runs no later step on text that is over its limit', () => {
  const normalize = vi.fn(text => text);

  createTextSchema(10).overwrite(normalize).safeParse(oversizedText);

  expect(normalize).not.toHaveBeenCalled();
});

it('runs no rule of the enclosing object on text that is over its limit', () => {
  const checkRules = vi.fn();

  z.object({ text: createTextSchema(10) })
    .superRefine(checkRules)
    .safeParse({ text: oversizedText });

  expect(checkRules).not.toHaveBeenCalled();
});
