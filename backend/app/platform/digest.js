import { hash } from 'node:crypto';

/** 132 bits of SHA-256: enough to recognise a request or a key, and short enough for every sale. */
export const digestOf = (value) => hash('sha256', JSON.stringify(value), 'base64url').slice(0, 22);
