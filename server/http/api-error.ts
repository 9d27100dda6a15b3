const STATUS_CODES = {
  invalid: 400,
  invalid_code: 400,
  // Not 401, on which clients refresh their token and then sign out.
  wrong_password: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  not_authorized: 403,
  forbidden: 403,
  not_found: 404,
  parent_not_synced: 409,
  email_taken: 409,
  photos_missing: 409,
  not_approved: 409,
  limit: 413,
  unsupported_media_type: 415,
  incomplete: 422,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

/** An error that the client receives as `{error, message}`, together with any `details`. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: keyof typeof STATUS_CODES,
    message: string,
    readonly details: Readonly<Record<string, unknown>> = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = STATUS_CODES[code];
  }
}

export function createSizeLimitError(subject: string, maxBytes: number): ApiError {
  return new ApiError('limit', `${subject} is limited to ${maxBytes / 1024 / 1024} MB.`);
}
