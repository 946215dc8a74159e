import { addOrderBuilders } from "@sambang/dev/testing/orderCompany";
import { test as consoleTest } from "./fixtures.js";

/** Adds `orderCompany`: the signed-in `company`, with functions that post its orders. */
export const test = consoleTest.extend({
    orderCompany: async ({ company }, use) => use(await addOrderBuilders(company)),
});

export const getOrderLinks = page => page.getByRole("link", { name: /-SP-\d{8}-/ });
