// React Native has Event and EventTarget, but no global MessageEvent. partysocket creates one for
// every message that it receives.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};
