import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { Account } from './accounts';
import {
  createDeviceContext,
  launchDevice,
  type Device,
  type LaunchOptions,
} from './device';
import { createTranslator, type Translate } from './translations';
import { DEFAULT_VARIANT, type Variant, type VariantOptions } from './variants';

/** Chromium logs these itself whenever a request fails or the server closes a socket first; the app cannot prevent them. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to .* failed|WebSocket is already in CLOSING or CLOSED state)/;

/** Launches the app in its own browser context, signed in when given an account. */
export type OpenDevice = (
  account?: Account | null,
  options?: LaunchOptions & Partial<Variant>,
) => Promise<Device>;

interface Fixtures {
  openDevice: OpenDevice;
  /** Translates `namespace:key` into the variant's language. */
  t: Translate;
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', webError => {
    errors.push(webError.error().stack ?? String(webError.error()));
  });
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures & VariantOptions>({
  variant: [DEFAULT_VARIANT, { option: true }],

  t: ({ variant }, use) => use(createTranslator(variant.language)),

  openDevice: async ({ browser, variant }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (account = null, options = {}) => {
      const deviceVariant = { ...variant, ...options };
      const context = await createDeviceContext(browser, deviceVariant);
      contexts.push(context);
      collectErrors(context, errors);
      return launchDevice(context, deviceVariant, account, options);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});
