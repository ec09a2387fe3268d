export function addImportCommand() {}
