import { randomUUID } from "node:crypto";
import { DEMO_PASSWORD, DEMO_PIN } from "../logins.js";
import { createHttpClient } from "./httpClient.js";

const generateSuffix = () => randomUUID().slice(0, 8);

export const generateEmail = () => `admin-${randomUUID()}@example.com`;

const createAdminClient = (serverUrl, { status, headers, body }) => {
    if (status >= 400) {
        throw Object.assign(new Error(body.message), { status }, body);
    }
    const [cookie] = headers.get("set-cookie").split(";");
    const http = createHttpClient(serverUrl, { cookie });
    return {
        ...http,
        serverUrl,
        admin: body.admin,
        distributor: body.distributor,

        createPriceList: values =>
            http.post("/admin/price-lists", { name: `List ${generateSuffix()}`, ...values }),
        createProduct: values =>
            http.post("/admin/products", {
                sku: `P-${generateSuffix()}`,
                name: "Sabun Cuci 800 g",
                base_unit: "pcs",
                ...values,
            }),
        createCustomer: values =>
            http.post("/admin/customers", {
                code: `C-${generateSuffix()}`,
                name: "Warung Berkah",
                ...values,
            }),
        /** Creates a salesperson whose PIN is DEMO_PIN. */
        createSalesperson: async values => {
            const defaults = { code: `S-${generateSuffix()}`, name: "Sales 02" };
            const { id } = await http.post("/admin/salespeople", { ...defaults, ...values });
            return http.put(`/admin/salespeople/${id}/pin`, { pin: DEMO_PIN });
        },

        setPrice: (priceList, product, unit_price) =>
            http.patch(`/admin/price-lists/${priceList.id}/items`, {
                items: [{ product_id: product.id, unit_price }],
            }),
        updateProduct: ({ id }, values) => http.patch(`/admin/products/${id}`, values),
        updateCustomer: ({ id }, values) => http.patch(`/admin/customers/${id}`, values),
        updateSalesperson: ({ id }, values) => http.patch(`/admin/salespeople/${id}`, values),
        resetDevice: ({ id }) => http.delete(`/admin/salespeople/${id}/device`),

        listOrders: async query => (await http.get("/admin/orders", query)).rows,
        getOrder: ({ id }) => http.get(`/admin/orders/${id}`),
        voidOrder: ({ id }, reason) => http.post(`/admin/orders/${id}/void`, { reason }),
    };
};

/** Registers a distributor without master data, and returns a client signed in as its owner. */
export const registerDistributor = async (serverUrl, values) => {
    const response = await createHttpClient(serverUrl).send("POST", "/admin/register", {
        distributor_name: "Demo Distribusi",
        email: generateEmail(),
        password: DEMO_PASSWORD,
        ...values,
    });
    return createAdminClient(serverUrl, response);
};

export const signInAdmin = async (serverUrl, { email, password = DEMO_PASSWORD }) => {
    const response = await createHttpClient(serverUrl).send("POST", "/admin/session", {
        email,
        password,
    });
    return createAdminClient(serverUrl, response);
};

/** Creates a staff account at the distributor of `ownerClient`, and returns a client for it. */
export const createStaffClient = async ownerClient => {
    const credentials = { email: generateEmail(), password: DEMO_PASSWORD };
    await ownerClient.post("/admin/staff", credentials);
    return signInAdmin(ownerClient.serverUrl, credentials);
};
