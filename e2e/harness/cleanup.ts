type Dispose = () => Promise<unknown>;

export interface Cleanup {
  add(dispose: Dispose): void;
  /** Runs the added functions in reverse order. */
  run(): Promise<void>;
}

export function createCleanup(): Cleanup {
  const disposers: Dispose[] = [];
  return {
    add: dispose => disposers.unshift(dispose),
    run: async () => {
      for (const dispose of disposers) {
        await dispose();
      }
    },
  };
}
