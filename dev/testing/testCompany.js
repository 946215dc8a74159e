import { registerDistributor } from "./adminClient.js";
import { DEFAULT_UNIT_PRICE } from "./builders.js";
import { activatePhoneClient } from "./phoneClient.js";

/**
 * Registers a distributor with one price list, one product (Rp 12,500, 12 per carton, 11% tax), one
 * pending salesperson, and one customer of that salesperson. `registration` overrides its fields.
 */
export const createCompany = async (serverUrl, registration) => {
    const adminClient = await registerDistributor(serverUrl, registration);
    const priceList = await adminClient.createPriceList({ name: "Wholesale" });
    const product = await adminClient.createProduct({
        sku: "MG-1000",
        name: "Minyak Goreng 1 L",
        category: "Cooking",
        large_unit: "ctn",
        units_per_large: 12,
    });
    await adminClient.setPrice(priceList, product, DEFAULT_UNIT_PRICE);
    const salesperson = await adminClient.createSalesperson({ code: "S01", name: "Sales 01" });
    const customer = await adminClient.createCustomer({
        code: "C-0142",
        name: "Toko Sumber Rejeki",
        address: "Jl. Kenanga 14, Bandung",
        phone: "022 555 0142",
        price_list_id: priceList.id,
        salesperson_id: salesperson.id,
    });
    return { adminClient, priceList, product, salesperson, customer };
};

/** Like createCompany, with the salesperson activated as `phoneClient`. */
export const createCompanyWithPhone = async (serverUrl, registration) => {
    const company = await createCompany(serverUrl, registration);
    const phoneClient = await activatePhoneClient(company.adminClient, company.salesperson);
    return { ...company, phoneClient };
};
