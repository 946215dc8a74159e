export const registerVisitRoutes = async () => {};
