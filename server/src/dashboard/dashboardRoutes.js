import { DashboardPeriod } from "@sambang/domain/dashboard";
import { dateField } from "@sambang/domain/schemas/fields";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { getDashboard } from "./getDashboard.js";
import { getSetupProgress } from "./getSetupProgress.js";

const dashboardQuerySchema = Joi.object({
    period: Joi.valid(...Object.values(DashboardPeriod)).default(DashboardPeriod.TODAY),
    date: dateField,
});

export const registerDashboardRoutes = async app => {
    app.get("/dashboard", async ({ distributor, query }) =>
        getDashboard(app.database, distributor, parseInput(dashboardQuerySchema, query)),
    );

    app.get("/setup-progress", async ({ distributor }) =>
        getSetupProgress(app.database, distributor.id),
    );
};
