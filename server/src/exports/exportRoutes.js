export const registerExportRoutes = async () => {};
