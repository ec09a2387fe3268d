import { serverOrigin } from './server-origin';

export const apiUrl = `${serverOrigin}/api/v1`;

export const socketUrl = (path) => `${apiUrl.replace(/^http/, 'ws')}${path}`;

/** The server names its own images by path; any other address is already whole. */
export const imageUrl = (url) => (url?.startsWith('/') ? `${serverOrigin}${url}` : url);
