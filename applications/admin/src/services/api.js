import axios from 'axios';
import { endSession, expireSession, useSession } from './session.js';

const http = axios.create({ baseURL: '/api/v1', timeout: 30_000 });

/** For calls whose length depends on the size of a file, or of the club. */
export const LONG_TIMEOUT = { timeout: 10 * 60_000 };

const NO_RESPONSE = 'The server did not answer. Check the connection and try again.';

/** Returns the body. Throws an error with a `message` fit to show, and perhaps `fields`. */
export async function callApi(
  method,
  url,
  data,
  { token = useSession.getState().token, ...options } = {},
) {
  try {
    const headers = { authorization: token && `Bearer ${token}`, ...options.headers };
    return (await http.request({ method, url, data, ...options, headers })).data;
  } catch (cause) {
    const { message = NO_RESPONSE, code, fields } = cause.response?.data?.error ?? {};
    // Every role may read its own account, so a token that may not is no administrator's.
    const notStaff = code === 'wrong_role' && url === '/admin/me';
    if (code === 'unauthenticated' || notStaff) expireSession(token);
    throw Object.assign(new Error(message, { cause }), { code, fields });
  }
}

/** The options of a query that reads `path`. */
export const getQueryOptions = (path, params) => ({
  queryKey: [path, params],
  queryFn: ({ signal }) => callApi('GET', path, undefined, { params, signal }),
});

/** The size is checked here too, because a browser loses an error response that comes while it still sends. */
export async function upload(path, file, { megabytes, params }) {
  if (file.size > megabytes * 1024 * 1024) {
    throw new Error(`${file.name} is too large. A file may have up to ${megabytes} MB.`);
  }
  return callApi('POST', path, file, {
    ...LONG_TIMEOUT,
    params: { ...params, fileName: file.name },
  });
}

/** This tab signs out whether or not the server can be told. */
export function signOut() {
  callApi('POST', '/admin/sign-out').catch(() => {});
  endSession();
}

/** Hands the browser a file to save. */
export function saveFile(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
