import assert from "node:assert/strict";
import { splitIntoBatches } from "@sambang/domain/batches";
import { RuleError } from "@sambang/mobile/src/Stores/RuleError.js";
import { InjectedFaultError } from "./appProcess.js";
import { createFaultInjector } from "./faultInjector.js";
import { createFaultyNetwork } from "./faultyNetwork.js";
import { assertMasterDataMatches, assertOrdersMatch } from "./invariants.js";
import { commitPriceLate, OFFICE_ACTIONS } from "./officeActions.js";
import { PHONE_ACTIONS } from "./phoneActions.js";
import { selectItem } from "./scenarios.js";
import { createSimulatedCompany, SALESPEOPLE_PER_PHONE } from "./simulatedCompany.js";
import { createSimulatedPhone } from "./simulatedPhone.js";

const runPhoneStep = async (phone, step) => {
    try {
        const account = await phone.openAccount(selectItem(phone.salespeople, step.index));
        await PHONE_ACTIONS[step.action]({ account, dependencies: phone.dependencies }, step);
    } catch (error) {
        // The salesperson sees these as a message, and carries on.
        if (!(error instanceof RuleError || error instanceof InjectedFaultError)) {
            throw error;
        }
    }
};

const syncPhones = async (phones, { index }) => {
    for (const phone of phones) {
        await runPhoneStep(phone, { action: "syncNow", index });
    }
};

/** Office changes and background syncs overlap with the steps that follow them. */
const runSteps = async (company, phones, steps) => {
    const officeErrors = [];
    const officeChanges = [];
    for (const step of steps) {
        if (step.action === "commitPriceLate") {
            await commitPriceLate(company, step, () => syncPhones(phones, step));
        } else if (step.action in OFFICE_ACTIONS) {
            const change = OFFICE_ACTIONS[step.action](company, step);
            officeChanges.push(change.catch(error => officeErrors.push(error)));
        } else {
            await runPhoneStep(selectItem(phones, step.phoneIndex), step);
        }
    }
    await Promise.all(officeChanges);
    assert.deepEqual(officeErrors, []);
};

/** Restarts `phone`, activates each of its salespeople, syncs once and checks the invariants. */
const verifyPhone = async (company, phone, counts) => {
    phone.dependencies.networkStatus.setConnected(true);
    for (const salesperson of phone.salespeople) {
        phone.killApp();
        const account = await phone.activateAccount(salesperson);
        await account.sync.waitUntilIdle();
        assert.equal(account.syncStatusStore.getState().failure, null);

        const shownOrders = [...phone.shownOrders.values()];
        const orders = await assertOrdersMatch(company, account, shownOrders);
        await assertMasterDataMatches(company, account);
        orders.forEach(order => counts.increment(`order ${order.status}`));
    }
    phone.killApp();
};

/** Runs `scenario` for a new distributor on `server`, and returns its number of orders. */
export const runScenario = async (server, scenario, counts) => {
    const company = await createSimulatedCompany(server);
    const faultInjector = createFaultInjector(scenario, counts);
    const network = createFaultyNetwork(faultInjector);
    const phones = splitIntoBatches(company.salespeople, SALESPEOPLE_PER_PHONE).map(salespeople =>
        createSimulatedPhone({ ...company, salespeople, network, faultInjector }),
    );

    await runSteps(company, phones, scenario.steps);
    scenario.steps.forEach(step => counts.increment(`step ${step.action}`));

    faultInjector.stopFaults();
    await network.deliverDelayedRequests();
    for (const phone of phones) {
        await verifyPhone(company, phone, counts);
    }
    return phones.reduce((orderCount, phone) => orderCount + phone.shownOrders.size, 0);
};
