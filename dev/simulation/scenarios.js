import fc from "fast-check";

export const PHONE_COUNT = 4;

const HOUR_MS = 3_600_000;

// Well within the phone's 35 days of retention, so that it still holds every order at the end.
const MAX_CLOCK_ERROR_MS = 10 * 24 * HOUR_MS;

/** An index that selectItem maps onto whichever items exist when its step runs. */
const index = fc.nat(9999);

export const selectItem = (items, itemIndex) => items[itemIndex % items.length];

const defineStep = (weight, action, fields) => ({
    weight,
    arbitrary: fc.record({ action: fc.constant(action), phoneIndex: index, index, ...fields }),
});

const defineFaultStream = weightsByFault =>
    fc.infiniteStream(
        fc.oneof(
            ...Object.entries(weightsByFault).map(([fault, weight]) => ({
                weight,
                arbitrary: fc.constant(fault),
            })),
        ),
        { noHistory: true },
    );

const line = fc.record({
    productIndex: index,
    qty_base: fc.integer({ min: 1, max: 500 }),
    discount_pct: fc.constantFrom(0, 2.5, 7, 33.33),
});

const order = fc.record({
    customerIndex: index,
    lines: fc.array(line, { minLength: 1, maxLength: 3 }),
});

const unitPrice = fc.integer({ min: 50, max: 500_000 });

const step = fc.oneof(
    defineStep(20, "takeOrders", { orders: fc.array(order, { minLength: 1, maxLength: 12 }) }),
    defineStep(6, "visitCustomer", { order: fc.option(order) }),
    defineStep(6, "cancelOrder"),
    defineStep(8, "resubmitOrder"),
    defineStep(16, "syncNow"),
    defineStep(4, "setConnection", { isConnected: fc.constantFrom(true, true, false) }),
    defineStep(3, "setClock", {
        errorMs: fc.integer({ min: -MAX_CLOCK_ERROR_MS, max: MAX_CLOCK_ERROR_MS }),
    }),
    defineStep(1, "signOut"),
    defineStep(8, "setPrice", { unit_price: fc.option(unitPrice) }),
    defineStep(1, "commitPriceLate", { unit_price: unitPrice }),
    defineStep(5, "editProduct", { active: fc.boolean(), tax_rate: fc.constantFrom(0, 0.11) }),
    defineStep(5, "moveCustomer", {
        salespersonIndex: fc.option(index),
        priceListIndex: index,
        active: fc.constantFrom(true, true, true, false),
    }),
    defineStep(1, "resetDevice"),
    defineStep(3, "expireTokens"),
);

/** A scenario is its steps, and the fault of each request and of each write to storage. */
export const createScenarioArbitrary = stepCount =>
    fc.record({
        steps: fc.array(step, { minLength: stepCount, maxLength: stepCount }),
        networkFaults: defineFaultStream({
            none: 84,
            loseRequest: 3,
            loseResponse: 4,
            delayRequest: 2,
            duplicateRequest: 3,
            answerServerError: 2,
            answerProxyError: 1,
            answerLoginPage: 1,
        }),
        storageFaults: defineFaultStream({
            none: 980,
            failWrite: 12,
            killBeforeWrite: 4,
            killAfterWrite: 4,
        }),
    });
