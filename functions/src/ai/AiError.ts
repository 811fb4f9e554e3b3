type AiErrorCode =
  'notConfigured' | 'timeout' | 'requestFailed' | 'refused' | 'truncated' | 'invalidReply';

/** A failed model request. `message` is logged, so it never contains a user's or a model's text. */
export class AiError extends Error {
  readonly code: AiErrorCode;

  constructor(code: AiErrorCode, message: string) {
    super(message);
    this.name = 'AiError';
    this.code = code;
  }
}
