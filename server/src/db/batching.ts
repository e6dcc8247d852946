import { setImmediate } from 'node:timers/promises';

interface PendingCall<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Merges concurrent calls that have the same `getKey` into one `runBatch`, which
 * returns a function that picks each call's output. One batch per key is in
 * flight, and a call never joins a batch that has already started.
 */
export function createBatchedCall<Input, Output>(
  getKey: (input: Input) => string,
  runBatch: (inputs: [Input, ...Input[]]) => Promise<(input: Input) => Output>,
) {
  const queuesByKey = new Map<string, PendingCall<Input, Output>[]>();

  async function drainQueue(key: string, queue: PendingCall<Input, Output>[]) {
    for (;;) {
      // Lets the requests of the current event loop iteration join.
      await setImmediate();
      const calls = queue.splice(0);
      const [firstInput, ...otherInputs] = calls.map(call => call.input);
      if (firstInput === undefined) {
        queuesByKey.delete(key);
        return;
      }
      try {
        const getOutput = await runBatch([firstInput, ...otherInputs]);
        calls.forEach(call => call.resolve(getOutput(call.input)));
      } catch (error) {
        calls.forEach(call => call.reject(error));
      }
    }
  }

  return (input: Input) =>
    new Promise<Output>((resolve, reject) => {
      const key = getKey(input);
      const queue = queuesByKey.get(key) ?? [];
      queue.push({ input, resolve, reject });
      if (!queuesByKey.has(key)) {
        queuesByKey.set(key, queue);
        void drainQueue(key, queue);
      }
    });
}
