import { setImmediate } from 'node:timers/promises';
import { findMemberByToken, SIGN_INS_ENDED } from '#backend/accounts/sign-in';
import { EVENTS_MISSED } from '#backend/db/events';
import { settleDueExpiry } from '#backend/ledger/expiry';
import { WALLETS_CHANGED } from '#backend/ledger/wallets';

export const CLOSE = { signedOut: 4401, silent: 4408, tooMany: 4429, tryAgain: 1013 };

const MOST_APPS_PER_MEMBER = 10;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' });

/** The apps connected to this server. It tells each the newest revision of its member, no more. */
export class LiveChannel {
  #club;
  #appsByMember = new Map();

  constructor(club) {
    this.#club = club;
    club.events.on(WALLETS_CHANGED, ({ memberId, revision }) => {
      for (const app of this.#appsOf(memberId)) this.#tell(app, revision);
    });
    club.events.on(SIGN_INS_ENDED, ({ memberId }) => {
      for (const app of this.#appsOf(memberId)) this.#lookAgain(app);
    });
    club.events.on(EVENTS_MISSED, () => this.#forEachApp((app) => this.#lookAgain(app)));
  }

  async join(socket, token) {
    const memberId = this.#club.tokens.read('member', token)?.sub;
    if (!memberId) return socket.close(CLOSE.signedOut);

    // Listed before the member is read, so that no change can fall between the two.
    const app = { socket, token, revision: 0, ready: false, answered: true };
    this.#appsByMember.set(memberId, [...this.#appsOf(memberId), app]);
    socket.on('pong', () => (app.answered = true));
    socket.once('close', () => this.#leave(memberId, app));

    if (!(await this.#lookAgain(app))) return;
    app.ready = true;
    socket.send(JSON.stringify({ type: 'ready', revision: app.revision }));
    for (const oldest of this.#appsOf(memberId).slice(0, -MOST_APPS_PER_MEMBER)) {
      oldest.socket.close(CLOSE.tooMany);
    }
  }

  /**
   * Drops apps that have gone without a word, and catches up on what no event announces: expiry
   * that fell due, a token that lapsed, a change made from the command line.
   */
  beat() {
    return this.#forEachApp(async (app) => {
      if (!app.answered) return app.socket.terminate();
      app.answered = false;
      app.socket.ping();
      // An app's WebSocket shows it no pings, so it gets a message too.
      app.socket.send(HEARTBEAT);
      await this.#lookAgain(app);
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

  #tell(app, revision) {
    if (revision <= app.revision) return;
    app.revision = revision;
    if (app.ready) app.socket.send(JSON.stringify({ type: 'changed', revision }));
  }

  /** Reads the member afresh. Answers whether the sign-in still stands. */
  async #lookAgain(app) {
    try {
      const member = await findMemberByToken(this.#club, app.token);
      if (member) this.#tell(app, (await settleDueExpiry(this.#club, member)).revision);
      else app.socket.close(CLOSE.signedOut);
      return Boolean(member);
    } catch (err) {
      this.#club.log.warn({ err }, 'Could not check a live connection');
      app.socket.close(CLOSE.tryAgain);
      return false;
    }
  }
}
