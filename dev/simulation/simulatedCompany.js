import { registerDistributor } from "../testing/adminClient.js";
import { PHONE_COUNT } from "./scenarios.js";

export const SALESPEOPLE_PER_PHONE = 2;

const PRICE_LIST_COUNT = 3;
const PRODUCT_COUNT = 30;
const CUSTOMER_COUNT = 32;

const createRecords = (length, createRecord) =>
    Promise.all(Array.from({ length }, (_, index) => createRecord(index)));

/** Registers a distributor on `server` with the master data that a scenario starts from. */
export const createSimulatedCompany = async ({ url, database }) => {
    const adminClient = await registerDistributor(url);
    const salespeople = await createRecords(PHONE_COUNT * SALESPEOPLE_PER_PHONE, () =>
        adminClient.createSalesperson(),
    );
    const products = await createRecords(PRODUCT_COUNT, () => adminClient.createProduct());
    const priceLists = await createRecords(PRICE_LIST_COUNT, async listIndex => {
        const priceList = await adminClient.createPriceList();
        const items = products.map((product, index) => ({
            product_id: product.id,
            unit_price: 350 * (index + 1) + listIndex,
        }));
        await adminClient.patch(`/admin/price-lists/${priceList.id}/items`, { items });
        return priceList;
    });
    const customers = await createRecords(CUSTOMER_COUNT, index =>
        adminClient.createCustomer({
            price_list_id: priceLists[index % priceLists.length].id,
            salesperson_id: salespeople[index % salespeople.length].id,
        }),
    );
    return { database, adminClient, salespeople, products, priceLists, customers };
};
