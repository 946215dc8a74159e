export const registerImportRoutes = async () => {};
