export function addAuditCommand() {}
