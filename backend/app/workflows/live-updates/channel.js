import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { applyDueExpiry, WALLETS_CHANGED } from '#modules/loyalty';
import { findMemberByToken, SIGN_INS_ENDED } from '#modules/members';
import { getUnit, UNITS_CHANGED } from '#modules/units';
import { EVENTS_MISSED } from '#platform/database/events';
import { perClub } from '#platform/per-club';

export const CLOSE = { signedOut: 4401, silent: 4408, tooMany: 4429, tryAgain: 1013 };

const MAX_APPS_PER_MEMBER = 10;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' });
const HOME_UNIT_CHANGED = JSON.stringify({ type: 'home_unit_changed' });

/** The apps connected to this server. Each hears when its member or home unit changes, no more. */
export class LiveChannel {
  #club;
  #appsByMember = new Map();

  constructor(club) {
    this.#club = club;
    club.events.on(WALLETS_CHANGED, ({ memberId, revision }) => {
      for (const app of this.#appsOf(memberId)) this.#notify(app, revision);
    });
    club.events.on(SIGN_INS_ENDED, ({ memberId }) => {
      for (const app of this.#appsOf(memberId)) this.#recheck(app);
    });
    for (const topic of [UNITS_CHANGED, EVENTS_MISSED]) {
      club.events.on(topic, () => this.#forEachApp((app) => this.#recheck(app)));
    }
  }

  async join(socket, token) {
    const memberId = this.#club.tokens.read('member', token)?.sub;
    if (!memberId) return socket.close(CLOSE.signedOut);

    // Listed before the member is read, so that no change can fall between the two.
    const app = { socket, token, revision: 0, ready: false, responded: true };
    this.#appsByMember.set(memberId, [...this.#appsOf(memberId), app]);
    socket.on('pong', () => (app.responded = true));
    socket.once('close', () => this.#leave(memberId, app));

    if (!(await this.#recheck(app))) return;
    app.ready = true;
    socket.send(JSON.stringify({ type: 'ready', revision: app.revision }));
    for (const oldest of this.#appsOf(memberId).slice(0, -MAX_APPS_PER_MEMBER)) {
      oldest.socket.close(CLOSE.tooMany);
    }
  }

  /**
   * Drops apps that no longer respond, and catches up on what no event announces: expiry
   * that fell due, a token that lapsed, a change made from the command line.
   */
  heartbeat() {
    return this.#forEachApp(async (app) => {
      if (!app.responded) return app.socket.terminate();
      app.responded = false;
      app.socket.ping();
      // An app's WebSocket shows it no pings, so it gets a message too.
      app.socket.send(HEARTBEAT);
      await this.#recheck(app);
    });
  }

  #appsOf(memberId) {
    return this.#appsByMember.get(memberId) ?? [];
  }

  #leave(memberId, app) {
    const others = this.#appsOf(memberId).filter((each) => each !== app);
    if (others.length > 0) this.#appsByMember.set(memberId, others);
    else this.#appsByMember.delete(memberId);
  }

  async #forEachApp(work) {
    for (const app of [...this.#appsByMember.values()].flat()) {
      if (app.socket.readyState === app.socket.OPEN) await work(app);
      // Requests get their turn, however many apps there are.
      await setImmediate();
    }
  }

  #notify(app, revision) {
    if (revision <= app.revision) return;
    app.revision = revision;
    if (app.ready) app.socket.send(JSON.stringify({ type: 'changed', revision }));
  }

  async #checkHomeUnit(app, { homeUnitId }) {
    const unit = homeUnitId && (await getUnit(this.#club, homeUnitId));
    if (app.ready && !isDeepStrictEqual(unit, app.homeUnit)) app.socket.send(HOME_UNIT_CHANGED);
    app.homeUnit = unit;
  }

  /** Reads the member afresh. Returns whether the sign-in still stands. */
  async #recheck(app) {
    try {
      const member = await findMemberByToken(this.#club, app.token);
      if (!member) {
        app.socket.close(CLOSE.signedOut);
        return false;
      }
      this.#notify(app, (await applyDueExpiry(this.#club, member)).revision);
      await this.#checkHomeUnit(app, member);
      return true;
    } catch (err) {
      this.#club.log.warn({ err }, 'Could not check a live connection');
      app.socket.close(CLOSE.tryAgain);
      return false;
    }
  }
}

export const liveChannelOf = perClub((club) => new LiveChannel(club));
