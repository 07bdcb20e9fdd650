import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

let runtime;

export const backgroundThread = {
  /** Resolves to `worklet(...values)`, which blocks neither the JavaScript nor the UI thread. */
  async runWorklet(worklet, ...values) {
    runtime ??= createWorkletRuntime({ name: 'background', enableEventLoop: false });
    return runOnRuntimeAsync(runtime, worklet, ...values);
  },
};
