import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.ts';

const DATABASE_URL = 'postgres://127.0.0.1/bellslip';

describe('parseConfig', () => {
  it('defaults to loopback and no trusted proxy', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustedProxies: [],
    });
  });

  it('splits TRUSTED_PROXIES at commas', () => {
    const config = parseConfig({
      DATABASE_URL,
      TRUSTED_PROXIES: '10.0.0.0/8, ::1',
    });

    expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/bellslip'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });
});
