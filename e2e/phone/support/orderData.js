import { buildOrder } from "@sambang/dev/testing/builders";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { DAY_MS } from "./fixedDate.js";

export const OIL_NAME = "Minyak Goreng 1 L";
export const TEA_NAME = "Teh Melati 350 ml";
export const NOODLES_NAME = "Mi Goreng Ayam 85 g";

export const createPricedProduct = async (
    { adminClient, priceList },
    { unit_price = 1000, ...values },
) => {
    const product = await adminClient.createProduct(values);
    await adminClient.setPrice(priceList, product, unit_price);
    return product;
};

export const createTea = company =>
    createPricedProduct(company, { name: TEA_NAME, category: "Beverages", unit_price: 3200 });

export const createNoodles = company =>
    createPricedProduct(company, { name: NOODLES_NAME, category: "Noodles", unit_price: 2800 });

/** Creates "Product 001", "Product 002" and so on, at Rp 1,000 each. */
export const createNumberedProducts = (company, productCount) =>
    Promise.all(
        Array.from({ length: productCount }, (_, index) =>
            createPricedProduct(company, { name: `Product ${String(index + 1).padStart(3, "0")}` }),
        ),
    );

/** Gives the company's customer one order by another salesperson for each of `lineLists`, oldest first. */
export const postPastOrders = async ({ adminClient, customer }, ...lineLists) => {
    const phoneClient = await activatePhoneClient(
        adminClient,
        await adminClient.createSalesperson(),
    );
    for (const [index, lines] of lineLists.entries()) {
        const submitted_at = new Date(
            Date.now() - (lineLists.length - index) * DAY_MS,
        ).toISOString();
        await phoneClient.postOrder(buildOrder({ customer, lines, submitted_at }));
    }
};
