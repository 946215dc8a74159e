import { authenticatePhone } from "./auth/authenticatePhone.js";
import { registerActivationRoutes, registerPhoneSignOutRoutes } from "./auth/phoneAuthRoutes.js";
import { registerOrderPushRoutes } from "./orders/orderPushRoutes.js";
import { registerSyncRoutes } from "./sync/syncRoutes.js";
import { registerVisitPushRoutes } from "./visits/visitPushRoutes.js";

const registerSignedInRoutes = async app => {
    app.decorateRequest("phone", null);
    app.addHook("onRequest", authenticatePhone);

    app.register(registerPhoneSignOutRoutes);
    app.register(registerSyncRoutes);
    app.register(registerVisitPushRoutes);
    app.register(registerOrderPushRoutes);
};

export const registerPhoneApi = async app => {
    app.register(registerActivationRoutes);
    app.register(registerSignedInRoutes);
};
