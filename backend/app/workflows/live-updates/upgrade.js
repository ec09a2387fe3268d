import { IncomingMessage } from 'node:http';

const LIVE_ADDRESS = /^\/api\/v1\/live(\?|$)/;
const ASKED = Symbol('asked to upgrade');

/**
 * Once a server takes WebSockets, Node drops the body of any request with an `Upgrade` header, and
 * Java's HTTP client offers HTTP/2 that way on every call. This lets only the live channel upgrade.
 */
export class UpgradeOnlyToLive extends IncomingMessage {
  get upgrade() {
    return this[ASKED] && this.method === 'GET' && LIVE_ADDRESS.test(this.url);
  }

  set upgrade(asked) {
    this[ASKED] = asked;
  }
}
