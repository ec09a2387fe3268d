// A browser reads out alerts and live regions by itself.
export function announce() {}
