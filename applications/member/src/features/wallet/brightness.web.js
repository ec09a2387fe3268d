// A page cannot change the screen's brightness.
export async function brighten() {}

export async function restoreBrightness() {}
