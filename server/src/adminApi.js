import cookie from "@fastify/cookie";
import multipart from "@fastify/multipart";
import { registerAccountRoutes } from "./accounts/accountRoutes.js";
import { registerStaffRoutes } from "./accounts/staffRoutes.js";
import { registerAdImageRoutes } from "./ads/adImageRoutes.js";
import { registerAdRoutes } from "./ads/adRoutes.js";
import { registerAdminAuthRoutes } from "./auth/adminAuthRoutes.js";
import { authenticateAdmin } from "./auth/authenticateAdmin.js";
import { registerCustomerRoutes } from "./customers/customerRoutes.js";
import { registerDashboardRoutes } from "./dashboard/dashboardRoutes.js";
import { registerExportRoutes } from "./exports/exportRoutes.js";
import { refuseCrossOriginWrite } from "./http/refuseCrossOriginWrite.js";
import { registerImportRoutes } from "./imports/importRoutes.js";
import { registerNewsRoutes } from "./news/newsRoutes.js";
import { registerOrderRoutes } from "./orders/orderRoutes.js";
import { registerPriceItemRoutes } from "./priceLists/priceItemRoutes.js";
import { registerPriceListRoutes } from "./priceLists/priceListRoutes.js";
import { registerProductRoutes } from "./products/productRoutes.js";
import { registerSalespersonRoutes } from "./salespeople/salespersonRoutes.js";
import { registerVisitRoutes } from "./visits/visitRoutes.js";

const registerSignedInRoutes = async app => {
    app.decorateRequest("admin", null);
    app.decorateRequest("distributor", null);
    app.addHook("onRequest", authenticateAdmin);
    await app.register(multipart);

    app.register(registerAccountRoutes);
    app.register(registerStaffRoutes);
    app.register(registerCustomerRoutes);
    app.register(registerProductRoutes);
    app.register(registerPriceListRoutes);
    app.register(registerPriceItemRoutes);
    app.register(registerSalespersonRoutes);
    app.register(registerNewsRoutes);
    app.register(registerAdRoutes);
    app.register(registerAdImageRoutes);
    app.register(registerOrderRoutes);
    app.register(registerVisitRoutes);
    app.register(registerDashboardRoutes);
    app.register(registerImportRoutes);
    app.register(registerExportRoutes);
};

export const registerAdminApi = async app => {
    await app.register(cookie);
    app.addHook("onRequest", refuseCrossOriginWrite);

    app.register(registerAdminAuthRoutes);
    app.register(registerSignedInRoutes);
};
