// Per file operation.
const CRASH_PROBABILITY = 0.006;
const FAILURE_PROBABILITY = 0.006;
// Per user operation.
const DISK_FILL_PROBABILITY = 0.006;
const DISK_RELEASE_PROBABILITY = 0.06;

const MAX_FREE_BYTES = 5000;
const WRITE_PATTERN = /^(write|append|copy|move|create|delete)/;

/** Makes a virtual disk fail, fill up, and stop as if the process were killed. */
export function createFaultInjector(disk, random, recordEvent) {
  const initialCapacity = disk.capacityBytes;
  const isDiskFull = () => disk.capacityBytes < initialCapacity;
  let hasCrashed = false;
  let hasFailed = false;
  let reportCrash;

  async function writeTruncatedFile(operationName, firstArgument, secondArgument) {
    const writePrefix = (uri, blob) =>
      disk.setEntry(uri, blob.slice(0, random.pickIndex(blob.size)));
    if (operationName === 'writeFile') await writePrefix(firstArgument, new Blob([secondArgument]));
    if (operationName === 'copyFile')
      await writePrefix(secondArgument, disk.readBlob(firstArgument));
  }

  disk.beforeOperation = async (operationName, ...operationArguments) => {
    const canFail = !hasCrashed && WRITE_PATTERN.test(operationName);
    if (canFail && random.pickBoolean(FAILURE_PROBABILITY)) {
      hasFailed = true;
      recordEvent('failedWrite');
      await writeTruncatedFile(operationName, ...operationArguments);
      throw new Error(`Injected failure of ${operationName}`);
    }
    if (canFail && random.pickBoolean(CRASH_PROBABILITY)) {
      hasCrashed = true;
      recordEvent('crash');
      await writeTruncatedFile(operationName, ...operationArguments);
      reportCrash();
    }
    // A killed process runs no `catch` or `finally` block, so its operations never settle.
    if (hasCrashed) await new Promise(() => {});
  };

  function changeCapacity() {
    if (isDiskFull()) {
      if (random.pickBoolean(DISK_RELEASE_PROBABILITY)) disk.capacityBytes = initialCapacity;
    } else if (random.pickBoolean(DISK_FILL_PROBABILITY)) {
      recordEvent('fullDisk');
      disk.capacityBytes = disk.getUsedBytes() + random.pickInteger(0, MAX_FREE_BYTES);
    }
  }

  return {
    /** Resolves to `completed`, `failed` or `crashed`. Rejects if no fault explains a failure. */
    async runWithFaults(task) {
      changeCapacity();
      hasFailed = false;
      const crash = new Promise((resolve) => {
        reportCrash = resolve;
      });
      try {
        await Promise.race([task(), crash]);
        return hasCrashed ? 'crashed' : 'completed';
      } catch (error) {
        if (error instanceof TypeError || !(hasFailed || isDiskFull())) throw error;
        return hasCrashed ? 'crashed' : 'failed';
      }
    },
  };
}
