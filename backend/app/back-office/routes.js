export function backOfficeRoutes() {}
