export function addTillKeyCommand() {}
