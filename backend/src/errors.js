/** An answer that the caller should see. `extra` joins `code` and `message` in the error body. */
export class ApiError extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

export const badRequest = (message, fields) => new ApiError(400, 'bad_request', message, { fields });

export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in to continue');

export const accountDeleted = () => new ApiError(401, 'account_deleted', 'This account has been deleted');

/** Also the answer for what exists but isn't the caller's. */
export const notFound = (message = 'Not found') => new ApiError(404, 'not_found', message);

export const tooLarge = (message) => new ApiError(413, 'too_large', message);

export const unavailable = (message = 'The server is not available. Try again in a moment') =>
  new ApiError(503, 'unavailable', message);
