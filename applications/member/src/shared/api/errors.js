const MESSAGES = {
  offline: "You're offline. Check your connection and try again.",
  timeout: 'The server took too long to answer. Please try again.',
  server: 'Something went wrong on our side. Please try again.',
};

/** An error whose message was written for the member. */
export class UserFacingError extends Error {}

/** A failed call. `kind` is offline, timeout, server or rejected; `message` is fit to show. */
class ApiError extends UserFacingError {
  constructor(kind, { status, code, message = MESSAGES[kind], fields } = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', kind, status, code, fields });
  }
}

// Android reports a call that ran out of time as a network error, so the clock tells them apart.
const timedOut = ({ code, config }) =>
  code === 'ETIMEDOUT' || Date.now() - config?.sentAt >= config?.timeout;

export function toApiError(failure) {
  const { response } = failure;
  if (!response?.status) return new ApiError(timedOut(failure) ? 'timeout' : 'offline');
  const { status, data } = response;
  // A proxy's own error page has no message of ours.
  if (status >= 500 || !data?.error?.message) return new ApiError('server', { status });
  return new ApiError('rejected', { ...data.error, status });
}

/** Returns a message for any error. A fault in the app or the phone never shows its technical text. */
export const errorMessage = (error) =>
  error instanceof UserFacingError ? error.message : 'Something went wrong. Please try again.';

/** True when no verdict came back, so the server may have done what was asked. */
export const isInDoubt = (error) => error instanceof ApiError && error.kind !== 'rejected';
