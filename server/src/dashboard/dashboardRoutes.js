export const registerDashboardRoutes = async () => {};
