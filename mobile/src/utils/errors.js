/** An expected failure. `message` is technical; `title` and `description` are shown to the user. */
export class UserFacingError extends Error {
  constructor(message, { title, description, code, cause }) {
    super(message, { cause });
    this.name = 'UserFacingError';
    this.title = title;
    this.description = description;
    this.code = code;
  }
}

/** The user cancelled the operation. It is not a failure, and no message is shown. */
export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled');
    this.name = 'CancellationError';
  }
}

export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new CancellationError();
}

/** Settles as `promise` does, or rejects as soon as `signal` aborts. The work itself continues. */
export function waitUnlessCancelled(promise, signal) {
  return new Promise((resolve, reject) => {
    promise.then(resolve, reject);
    throwIfCancelled(signal);
    signal?.addEventListener('abort', () => reject(new CancellationError()));
  });
}

/** Returns the `{ title, description }` to show for any error. */
export function describeError(error) {
  return error instanceof UserFacingError
    ? { title: error.title, description: error.description }
    : { title: 'Something went wrong', description: 'Please try again.' };
}
