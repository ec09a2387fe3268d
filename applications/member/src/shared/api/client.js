import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { endSession, useSession } from '../session/store';
import { APP_VERSION } from '../utils/app-version';
import { apiUrl } from './address';
import { toApiError } from './errors';

/** Returns whole responses. Most callers want `api`, which returns the body. */
export const http = axios.create({
  baseURL: apiUrl,
  headers: { 'X-App-Version': APP_VERSION },
  timeout: 15_000,
  transitional: { clarifyTimeoutError: true },
});

const bearer = () => {
  const { token } = useSession.getState();
  return token && `Bearer ${token}`;
};

http.interceptors.request.use(
  (request) => {
    if (!request.anonymous && bearer()) request.headers.Authorization = bearer();
    request.sentAt = Date.now();
    return request;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  (failure) => {
    if (axios.isCancel(failure)) throw failure;
    const error = toApiError(failure);
    if (error.kind !== 'timeout') onlineManager.setOnline(error.kind !== 'offline');
    if (error.status === 401) endRejectedSession(failure.config.headers.Authorization);
    throw error;
  },
);

async function endRejectedSession(sent) {
  // A 401 for a token that has been replaced, or is about to be, says nothing of the new one.
  await useSession.getState().renewal;
  if (sent && sent === bearer()) await endSession('rejected');
}

const bodyOf =
  (method) =>
  async (...request) =>
    (await http[method](...request)).data;

export const api = {
  get: bodyOf('get'),
  post: bodyOf('post'),
  put: bodyOf('put'),
  patch: bodyOf('patch'),
  delete: bodyOf('delete'),
};
