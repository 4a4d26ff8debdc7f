/**
 * An error that callers handle by its `code`, such as `storageFull`. `message` is for developers;
 * the user sees the string that the code maps to, interpolated with `details`.
 */
export class CodedError extends Error {
  constructor(code, message, { cause, details } = {}) {
    super(message, { cause })
    this.name = 'CodedError'
    this.code = code
    this.details = details
  }
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw new CodedError('cancelled', 'The operation was aborted')
}
