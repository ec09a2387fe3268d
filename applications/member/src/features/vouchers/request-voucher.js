import { api } from '@shared/api/client';
import { memberStorage } from '@shared/storage/member-storage';
import { getRandomValues } from 'expo-crypto';
import { voucherPath } from './voucher-queries';

const newKey = () => getRandomValues(new Uint32Array(4)).join('-');

// Anything else, a 401 or a 429 included, leaves open whether an earlier try went through.
const isDefiniteRejection = (error) => error.status === 400 || error.status === 409;

/**
 * Asks for a voucher. Its idempotency key is on disk before the request leaves, and stays there
 * until the outcome is known, so asking again after a lost reply or a restart never costs twice.
 */
export async function requestVoucher(order, { isRetry }) {
  // If the terms changed after a lost reply, the voucher that was made is still the one to open.
  const slot = `voucher-request:${JSON.stringify({ ...order, terms: undefined })}`;
  const earlierKey = await memberStorage.get(slot);
  const key = earlierKey ?? newKey();
  await memberStorage.set(slot, key);

  let voucher;
  try {
    voucher = await api.post('/me/vouchers', order, { headers: { 'Idempotency-Key': key } });
  } catch (error) {
    if (isDefiniteRejection(error)) await memberStorage.remove(slot);
    throw error;
  }
  // A replay repeats the first response, however long ago that was.
  if (earlierKey) voucher = await api.get(voucherPath(voucher.id));
  await memberStorage.remove(slot);

  // The voucher whose reply was lost has since been used or has ended: this is a wish for another.
  if (!isRetry && voucher.status !== 'active') return requestVoucher(order, { isRetry: true });
  return voucher;
}
