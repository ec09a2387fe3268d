import { TestEnvironment } from 'jest-environment-node';
import { WebSocket } from 'ws';
import { startStandIn } from '../../../../backend/testing/stand-in.js';

/**
 * Runs outside Jest's sandbox, where the real backend can load. Each test gets an empty club, at
 * one address for the whole file, because the app reads its address once.
 */
export default class PhoneAndClubEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    // The app's long timers, such as the cache's clean-up, must not keep Jest running.
    this.global.setTimeout = (...timer) => setTimeout(...timer).unref();
    this.global.NodeWebSocket = WebSocket;
    this.global.standIn = { restart: (options) => this.restartClub(options) };
    await this.restartClub();
  }

  async restartClub({ env, ...options } = {}) {
    await this.running?.close();
    const port = this.running ? new URL(this.running.url).port : 0;
    this.running = await startStandIn({ ...options, env: { ...env, PORT: port } });
    Object.assign(this.global.standIn, this.running);
  }

  async teardown() {
    await this.running?.close();
    await super.teardown();
  }
}
