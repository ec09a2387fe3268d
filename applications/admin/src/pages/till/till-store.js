import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { callApi } from '../../services/api.js';

const CLOSED = { till: null, returns: {} };

/** The open till's `{key, unitName}`, and its returns by receipt. Kept with the tab's sign-in. */
export const useTillStore = create(
  persist(() => CLOSED, { name: 'demo-till', storage: createJSONStorage(() => sessionStorage) }),
);

export async function openTill({ unitId }) {
  const body = { unitId, label: 'Demo till' };
  const { key, unitName } = await callApi('POST', '/admin/till-keys', body);
  useTillStore.setState({ ...CLOSED, till: { key, unitName } });
}

export const closeTill = () => useTillStore.setState(CLOSED);

const asTill = () => ({ token: useTillStore.getState().till.key });

export const postAsTill = (path, body) => callApi('POST', `/till/${path}`, body, asTill());

export const getAsTill = (path, params) =>
  callApi('GET', `/till/${path}`, undefined, { ...asTill(), params });

export const rememberReturn = (receiptId, record) =>
  useTillStore.setState(({ returns }) => ({
    returns: { ...returns, [receiptId]: [...(returns[receiptId] ?? []), record] },
  }));

/** Made once for each sale or return, so that trying again after a lost reply records it once. */
export const newNumber = (prefix) => `${prefix}-${Date.now().toString(36).toUpperCase()}`;
