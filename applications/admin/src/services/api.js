import axios from 'axios';
import { lapseSession, session } from './session.js';

const http = axios.create({ baseURL: '/api/v1', timeout: 30_000 });

/** For calls whose length depends on the size of a file, or of the club. */
export const PATIENT = { timeout: 10 * 60_000 };

const NO_ANSWER = 'The server did not answer. Check the connection and try again.';

/** Answers the body. Throws an error with a `message` fit to show, and perhaps `fields`. */
export async function call(method, url, data, { token = session.get().token, ...options } = {}) {
  try {
    const headers = { authorization: token && `Bearer ${token}`, ...options.headers };
    return (await http.request({ method, url, data, ...options, headers })).data;
  } catch (cause) {
    const { message = NO_ANSWER, code, fields } = cause.response?.data?.error ?? {};
    if (['unauthenticated', 'wrong_role'].includes(code)) lapseSession(token);
    throw Object.assign(new Error(message, { cause }), { code, fields });
  }
}

/** The options of a query that reads `path`. */
export const reading = (path, params) => ({
  queryKey: [path, params],
  queryFn: ({ signal }) => call('GET', path, undefined, { params, signal }),
});

/** The size is checked here too, because a browser loses a refusal that comes while it still sends. */
export async function upload(path, file, { megabytes, params }) {
  if (file.size > megabytes * 1024 * 1024) {
    throw new Error(`${file.name} is too large. A file may have up to ${megabytes} MB.`);
  }
  return call('POST', path, file, { ...PATIENT, params });
}
