import { readFile } from "node:fs/promises";
import pLimit from "p-limit";
import Papa from "papaparse";

const SALESPERSON_NUMBERS = ["01", "02", "03", "04", "05"];
const MAX_PARALLEL_REQUESTS = 4;

const readDataFile = async fileName => {
    const text = await readFile(new URL(`data/${fileName}`, import.meta.url), "utf8");
    return Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
};

const createProducts = async adminClient =>
    pLimit(MAX_PARALLEL_REQUESTS).map(await readDataFile("products.csv"), row =>
        adminClient.createProduct(row),
    );

/** Returns the price lists, each with `items: [{ product, unit_price }]`. */
const createPriceLists = async (adminClient, products) => {
    const rows = await readDataFile("price-items.csv");
    const productsBySku = new Map(products.map(product => [product.sku, product]));
    const priceLists = [];
    for (const name of new Set(rows.map(row => row.price_list))) {
        const priceList = await adminClient.createPriceList({ name });
        const items = rows
            .filter(row => row.price_list === name)
            .map(({ sku, unit_price }) => ({ product: productsBySku.get(sku), unit_price }));
        await adminClient.patch(`/admin/price-lists/${priceList.id}/items`, {
            items: items.map(({ product, unit_price }) => ({ product_id: product.id, unit_price })),
        });
        priceLists.push({ ...priceList, items });
    }
    return priceLists;
};

const createSalespeople = adminClient =>
    Promise.all(
        SALESPERSON_NUMBERS.map(number =>
            adminClient.createSalesperson({ code: `S${number}`, name: `Sales ${number}` }),
        ),
    );

const createCustomers = async (adminClient, { priceLists, salespeople }) =>
    pLimit(MAX_PARALLEL_REQUESTS).map(
        await readDataFile("customers.csv"),
        ({ price_list, salesperson_code, ...values }) =>
            adminClient.createCustomer({
                ...values,
                price_list_id: priceLists.find(({ name }) => name === price_list).id,
                salesperson_id: salespeople.find(({ code }) => code === salesperson_code)?.id,
            }),
    );

export const createMasterData = async adminClient => {
    const products = await createProducts(adminClient);
    const priceLists = await createPriceLists(adminClient, products);
    const salespeople = await createSalespeople(adminClient);
    const customers = await createCustomers(adminClient, { priceLists, salespeople });
    return { priceLists, salespeople, customers };
};
