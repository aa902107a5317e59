import type { Schemas } from '../api/types';

/** An error whose `code` has user-facing text in src/api/errorMessages/. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The server answered with an error. */
export class ApiError extends AppError {
  readonly fieldErrors: Schemas['FieldError'][];

  constructor(
    readonly status: number,
    body: Schemas['ErrorResponse'],
  ) {
    super(body.code, body.message);
    this.fieldErrors = body.fieldErrors;
  }
}

/** The server did not answer. */
export class ConnectionError extends AppError {
  constructor(code: 'unreachable' | 'timeout', operation: string) {
    super(code, `No response from the server: operation=${operation}, cause=${code}`);
  }
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof AppError && error.code === code;
}
