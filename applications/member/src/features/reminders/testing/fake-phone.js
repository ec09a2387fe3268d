// A phone's notification system with a clock that tests move. Written from expo-notifications'
// native source: ExpoSchedulingDelegate.kt, NotificationTriggers.kt and
// NotificationPermissionsModule.kt for Android, SchedulerModule.swift and TriggerRecords.swift for iOS.
import { DateTime } from 'luxon';

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;
const IMPORTANCE_NONE = 2;
const LOCAL_FORMAT = 'yyyy-MM-dd HH:mm';

class FakePhone {
  constructor() {
    this.reset();
  }

  reset({ os = 'ios', timeZone = 'UTC', permission = 'granted', promptResult = 'granted' } = {}) {
    this.inExpoGo = false;
    Object.assign(this, { os, timeZone, permission, promptResult });
    this.alarms = new Map();
    this.channels = new Map();
    this.shown = [];
    this.tapListeners = new Set();
    this.lastResponse = null;
    this.foregroundHandler = null;
    this.inForeground = false;
    this.alarmDelayMs = 0;
  }

  instantOf(localTime) {
    return DateTime.fromFormat(localTime, LOCAL_FORMAT, { zone: this.timeZone }).toMillis();
  }

  #localNow() {
    return DateTime.fromMillis(Date.now(), { zone: this.timeZone });
  }

  #nextFiring({ type, timestamp, weekday, hour, minute }) {
    if (type === 'date') return timestamp > Date.now() ? timestamp : null;
    // Counted from midnight, so that a repeated hour has one reading all day.
    const on = (days) => this.#localNow().startOf('day').plus({ days }).set({ hour, minute });
    // Sunday is 1 in a trigger, and 7 in Luxon.
    const matches = (day) => type === 'daily' || (day.weekday % 7) + 1 === weekday;
    let days = 0;
    while (on(days) <= Date.now() || !matches(on(days))) days += 1;
    return on(days).toMillis();
  }

  schedule(request) {
    const at = this.#nextFiring(request.trigger);
    const others = this.alarms.size - Number(this.alarms.has(request.identifier));
    if (this.os === 'ios') {
      if (at === null) throw new Error('time interval must be greater than 0');
      if (others >= IOS_PENDING_LIMIT) return;
    } else if (others >= ANDROID_ALARM_LIMIT) {
      throw new Error('Maximum limit of concurrent alarms 500 reached');
    }
    if (at === null) this.cancel(request.identifier);
    else this.alarms.set(request.identifier, { request, at: at + this.alarmDelayMs });
  }

  cancel(identifier) {
    this.alarms.delete(identifier);
  }

  pending() {
    return [...this.alarms.values()].map(({ request }) => request);
  }

  dismissAll() {
    this.shown = [];
  }

  /** As on Android, an existing channel keeps the importance that the member gave it. */
  setChannel(id, channel) {
    if (this.inExpoGo) throw new Error('Call to setNotificationChannelAsync has been rejected.');
    if (!this.channels.has(id)) this.channels.set(id, { id, ...channel });
    return this.channels.get(id);
  }

  muteChannels() {
    for (const channel of this.channels.values()) channel.importance = IMPORTANCE_NONE;
  }

  permissionResponse() {
    const status = this.permission;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  }

  /** Android 13 shows no prompt until the app has a channel. */
  prompt() {
    const canShow = this.os === 'ios' || this.inExpoGo || this.channels.size > 0;
    if (this.permission === 'undetermined' && canShow) this.permission = this.promptResult;
    return this.permissionResponse();
  }

  /** iOS matches a repeating trigger against the new wall clock. Android's alarms keep their instant. */
  travelTo(timeZone) {
    this.timeZone = timeZone;
    if (this.os === 'ios') this.pending().forEach((request) => this.schedule(request));
  }

  /** Android removes the app's alarms, while the library's own list still holds them. */
  forceStop() {
    for (const alarm of this.alarms.values()) alarm.at = Infinity;
  }

  tap({ request }) {
    this.lastResponse = { notification: { request } };
    for (const listener of this.tapListeners) listener(this.lastResponse);
  }

  async #deliver(request) {
    const muted = this.channels.get(request.trigger.channelId)?.importance === IMPORTANCE_NONE;
    if (this.permission !== 'granted' || muted) return;
    if (this.inForeground) {
      const behaviour = await this.foregroundHandler?.handleNotification({ request });
      if (!behaviour?.shouldShowBanner) return;
    }
    this.shown.push({ when: this.#localNow().toFormat(LOCAL_FORMAT), ...request.content, request });
  }

  /** Moves Jest's clock to a local time or an instant, and fires what falls due. Returns what showed. */
  async runUntil(time) {
    const end = typeof time === 'string' ? this.instantOf(time) : time;
    const shownBefore = this.shown.length;
    for (;;) {
      const [due] = [...this.alarms.values()]
        .filter(({ at }) => at <= end)
        .sort((a, b) => a.at - b.at);
      if (!due) break;
      jest.setSystemTime(due.at);
      await this.#deliver(due.request);
      this.cancel(due.request.identifier);
      if (due.request.trigger.type !== 'date') this.schedule(due.request);
    }
    jest.setSystemTime(end);
    return this.shown.slice(shownBefore);
  }
}

export const phone = new FakePhone();
