/** A failure on the phone. Like an API error, it has a `code` that maps to user text. */
export class AccountError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
    this.status = code === 'unauthorized' ? 401 : 0;
  }
}

/** Throws unless each of `writeResults`, which the stores' writes resolve to, is true. */
export function assertSaved(...writeResults) {
  if (!writeResults.every(Boolean)) {
    throw new AccountError('storage_error', 'a write to AsyncStorage failed');
  }
}
