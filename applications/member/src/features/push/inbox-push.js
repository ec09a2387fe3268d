import { api } from '@shared/api/client';
import { storeMember } from '@shared/session/member';
import { memberStorage } from '@shared/storage/member-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

const COLLECT_EVERY_MS = 60_000;
const SHOWN = 'shown-messages';
const SHOWN_KEPT = 100;

let device = null;

/** The ids are kept, because the server repeats a message whose acknowledgement was lost. */
async function deliver(target, message) {
  const shown = (await memberStorage.get(SHOWN)) ?? [];
  if (shown.includes(message.id)) return true;
  if (target !== device || !focusManager.isFocused()) return false;
  await Promise.all([
    memberStorage.set(SHOWN, [...shown, message.id].slice(-SHOWN_KEPT)),
    target.receive(message),
  ]);
  return true;
}

async function collect(target) {
  if (target.collecting || !focusManager.isFocused()) return;
  target.collecting = true;
  try {
    for (const message of (await api.get('/me/messages?include=back_in_stock')).items) {
      if (!(await deliver(target, message)) || target !== device) break;
      await api.delete(`/me/messages/${message.id}`);
    }
  } catch {
    // The inbox keeps what was not collected, for the next try.
  } finally {
    target.collecting = false;
  }
}

/** Push without a vendor: it reads the member's inbox on the server while the app is open. */
export const inboxPush = {
  register(receive) {
    const target = { receive, collecting: false };
    const check = () => collect(target);
    device = target;
    const timer = setInterval(check, COLLECT_EVERY_MS);
    const stops = [
      focusManager.subscribe(check),
      onlineManager.subscribe((online) => online && check()),
    ];
    check();
    return () => {
      device = null;
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  },

  async setOptIn(campaignPushOptIn) {
    storeMember(await api.patch('/me', { campaignPushOptIn }));
  },

  /** Hands the device a message as if it had been pushed. Returns whether it was taken. */
  inject: async (message) => device !== null && deliver(device, message),
};
