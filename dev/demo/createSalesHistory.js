import { SimpleFaker } from "@faker-js/faker";
import pLimit from "p-limit";
import { activatePhoneClient } from "../testing/phoneClient.js";
import { findOrderException, postRegularOrder } from "./orderExceptions.js";
import { pickUsualLines } from "./orderLines.js";
import { planRoute } from "./planRoute.js";

const RANDOM_SEED = 1;
const MAX_PARALLEL_REQUESTS = 8;
const APP_VERSION = "1.0.0";

const addUsualLines = (faker, { customers, priceLists }) =>
    customers.map(customer => {
        const priceList = priceLists.find(({ id }) => id === customer.price_list_id);
        return { ...customer, priceList, usualLines: pickUsualLines(faker, priceList) };
    });

const activateSalesperson = async (adminClient, salesperson, customers) => {
    const phoneClient = await activatePhoneClient(adminClient, salesperson);
    await phoneClient.send("GET", "/config", undefined, { "x-app-version": APP_VERSION });
    return {
        ...salesperson,
        phoneClient,
        customers: customers.filter(customer => customer.salesperson_id === salesperson.id),
    };
};

/** Returns the requests of one route as `{ timestamp, send }`. */
const planRequests = ({ faker, adminClient }, salesperson, workday) => {
    const { phoneClient } = salesperson;
    const { visits, orders } = planRoute(faker, salesperson, workday);
    const exception = findOrderException(salesperson, workday);
    const visitRequests = visits.map(visit => ({
        timestamp: visit.check_out_at,
        send: () => phoneClient.postVisit(visit),
    }));
    const orderRequests = orders.map(order => {
        const isException = exception && order === orders.at(-1);
        const postOrder = isException ? exception.postOrder : postRegularOrder;
        return {
            timestamp: order.submitted_at,
            send: () => postOrder({ phoneClient, adminClient }, order),
        };
    });
    return [...visitRequests, ...orderRequests];
};

const sendRequests = requests =>
    pLimit(MAX_PARALLEL_REQUESTS).map(requests, request => request.send());

/** Activates every salesperson, and posts their visits and orders for each of `workdays`. */
export const createSalesHistory = async (adminClient, masterData, workdays) => {
    const faker = new SimpleFaker({ seed: RANDOM_SEED });
    const customers = addUsualLines(faker, masterData);
    const salespeople = await Promise.all(
        masterData.salespeople.map(salesperson =>
            activateSalesperson(adminClient, salesperson, customers),
        ),
    );
    for (const workday of workdays) {
        const requests = salespeople.flatMap(salesperson =>
            planRequests({ faker, adminClient }, salesperson, workday),
        );
        // The office exports at the end of each day, and has exported half of today's work.
        const { daysAgo, startMs, endMs } = workday;
        const exportTimeMs = daysAgo === 0 ? (startMs + endMs) / 2 : endMs;
        const isExported = request => Date.parse(request.timestamp) <= exportTimeMs;
        await sendRequests(requests.filter(isExported));
        await adminClient.post("/admin/export-batches");
        await sendRequests(requests.filter(request => !isExported(request)));
    }
};
