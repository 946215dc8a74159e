import { randomUUID } from "node:crypto";
import { DEMO_PASSWORD, DEMO_PIN } from "@sambang/dev/logins";
import { generateEmail } from "@sambang/dev/testing/adminClient";
import { PNG_BYTES } from "@sambang/dev/testing/announcements";
import { buildOrder, buildVisit } from "@sambang/dev/testing/builders";

const LIST = { search: "a", page: 1, page_size: 10 };
const SORTED_LIST = { ...LIST, sort: "name", direction: "desc" };
const DATES = { from: "2025-01-01", to: "2025-01-31" };
const FORMAT = { format: "csv", delimiter: "semicolon" };
const NEWS = { title: "Title", body: "Body", publish_date: "2025-01-08", active: true };
const AD = {
    title: "Title",
    text: "Text",
    link_url: "https://example.com",
    start_date: "2025-01-01",
    end_date: "2025-01-31",
    active: true,
};
const IMPORT = { dry_run: false, skip_invalid: true, preview: true, header_row: 1 };

const buildOrderFilters = ({ salesperson, customer }) => ({
    ...DATES,
    search: "a",
    salesperson_id: salesperson.id,
    customer_id: customer.id,
    status: "synced",
    is_flagged: false,
    is_exported: false,
});

const buildVisitFilters = ({ salesperson }) => ({ ...DATES, salesperson_id: salesperson.id });

const buildCustomer = ({ priceList, salesperson }) => ({
    code: randomUUID(),
    name: "Kios",
    address: "Jl. Melati 3",
    phone: "022",
    price_list_id: priceList.id,
    salesperson_id: salesperson.id,
    credit_limit: 1000,
    visit_day: 1,
    active: true,
});

const buildProduct = () => ({
    sku: randomUUID(),
    name: "Teh",
    category: "Tea",
    base_unit: "btl",
    large_unit: "ctn",
    units_per_large: 24,
    tax_rate: 0.11,
    active: true,
});

const buildPriceList = () => ({ name: randomUUID(), active: true });
const buildSalesperson = () => ({ code: randomUUID(), name: "Sales 09", status: "active" });
const buildPriceListFilter = ({ priceList }) => ({ price_list_id: priceList.id });

// Each table maps a route to a function that builds a valid request from createRouteFixture's
// records: `id` for the path parameter, `query`, and either a JSON `body` or an uploaded `file`.

export const PUBLIC_ROUTES = {
    "GET /": () => ({}),
    "GET /console": () => ({}),
    "GET /console/*": () => ({ id: "orders" }),
    "GET /console/assets/*": () => ({ id: "index.js" }),
    "GET /health": () => ({}),
    "GET /ad-images/:id": ({ ad }) => ({ id: ad.image_path.split("/").pop() }),
    "POST /auth/activate": ({ phoneClient: { session } }) => ({
        body: {
            distributor_code: session.distributor.code,
            salesperson_code: session.salesperson.code,
            pin: DEMO_PIN,
            device_id: session.device_id,
        },
    }),
    "POST /auth/refresh": ({ phoneClient: { session } }) => ({
        body: { refresh_token: session.refresh_token, device_id: session.device_id },
    }),
    "POST /admin/register": () => ({
        body: {
            distributor_name: "Company",
            email: generateEmail(),
            password: DEMO_PASSWORD,
            time_zone: "Asia/Makassar",
        },
    }),
    "POST /admin/session": ({ adminClient }) => ({
        body: { email: adminClient.admin.email, password: DEMO_PASSWORD },
    }),
    "DELETE /admin/session": () => ({}),
};

export const PHONE_ROUTES = {
    "POST /auth/sign-out": () => ({}),
    "GET /config": () => ({}),
    "GET /sync": ({ priceList }) => ({
        query: {
            entity: "price_items",
            since: "2020-01-01T00:00:00Z",
            after_id: randomUUID(),
            price_list_id: priceList.id,
        },
    }),
    "GET /customer-history": ({ customer }) => ({ query: { customer_ids: customer.id } }),
    "POST /visits": ({ customer }) => ({ body: buildVisit({ customer, outcome: "no_order" }) }),
    "POST /orders": ({ customer, product }) => ({ body: buildOrder({ customer, product }) }),
};

export const OWNER_ROUTES = {
    "PATCH /admin/company": () => ({
        body: { name: "Company", time_zone: "Asia/Makassar", max_discount_pct: 10 },
    }),
    "GET /admin/staff": () => ({ query: LIST }),
    "POST /admin/staff": () => ({ body: { email: generateEmail(), password: DEMO_PASSWORD } }),
    "PUT /admin/staff/:id/password": ({ staffClient }) => ({
        id: staffClient.admin.id,
        body: { password: DEMO_PASSWORD },
    }),
    "DELETE /admin/staff/:id": ({ staffClient }) => ({ id: staffClient.admin.id }),
};

const STAFF_ROUTES = {
    "GET /admin/session": () => ({}),
    "PUT /admin/password": () => ({
        body: { current_password: DEMO_PASSWORD, new_password: DEMO_PASSWORD },
    }),

    "GET /admin/customers": ({ priceList, salesperson }) => ({
        query: {
            ...SORTED_LIST,
            active: true,
            visit_day: "none",
            price_list_id: priceList.id,
            salesperson_id: salesperson.id,
        },
    }),
    "POST /admin/customers": fixture => ({ body: buildCustomer(fixture) }),
    "PATCH /admin/customers": ({ customer }) => ({ body: { ids: [customer.id], visit_day: 2 } }),
    "PATCH /admin/customers/:id": fixture => ({
        id: fixture.customer.id,
        body: buildCustomer(fixture),
    }),

    "GET /admin/products": () => ({ query: { ...SORTED_LIST, active: true, category: "Cooking" } }),
    "GET /admin/product-categories": () => ({}),
    "POST /admin/products": () => ({ body: buildProduct() }),
    "PATCH /admin/products/:id": ({ product }) => ({ id: product.id, body: buildProduct() }),

    "GET /admin/price-lists": () => ({ query: { ...SORTED_LIST, active: true } }),
    "GET /admin/price-lists/:id": ({ priceList }) => ({ id: priceList.id }),
    "POST /admin/price-lists": () => ({ body: buildPriceList() }),
    "POST /admin/price-lists/:id/copy": ({ priceList }) => ({
        id: priceList.id,
        body: { name: randomUUID(), change_pct: 5 },
    }),
    "PATCH /admin/price-lists/:id": ({ priceList }) => ({
        id: priceList.id,
        body: buildPriceList(),
    }),
    "GET /admin/price-lists/:id/items": ({ priceList }) => ({
        id: priceList.id,
        query: { ...SORTED_LIST, has_price: true },
    }),
    "PATCH /admin/price-lists/:id/items": ({ priceList, product }) => ({
        id: priceList.id,
        body: { items: [{ product_id: product.id, unit_price: 1 }] },
    }),

    "GET /admin/salespeople": () => ({ query: { ...SORTED_LIST, status: "active" } }),
    "POST /admin/salespeople": () => ({ body: buildSalesperson() }),
    "PATCH /admin/salespeople/:id": ({ salesperson }) => ({
        id: salesperson.id,
        body: buildSalesperson(),
    }),
    "PUT /admin/salespeople/:id/pin": ({ salesperson }) => ({
        id: salesperson.id,
        body: { pin: DEMO_PIN },
    }),
    "DELETE /admin/salespeople/:id/device": ({ salesperson }) => ({ id: salesperson.id }),

    "GET /admin/news": () => ({ query: LIST }),
    "POST /admin/news": () => ({ body: NEWS }),
    "PATCH /admin/news/:id": ({ news }) => ({ id: news.id, body: NEWS }),
    "GET /admin/ads": () => ({ query: LIST }),
    "POST /admin/ads": () => ({ body: AD }),
    "PATCH /admin/ads/:id": ({ ad }) => ({ id: ad.id, body: AD }),
    "PUT /admin/ads/:id/image": ({ ad }) => ({ id: ad.id, file: PNG_BYTES }),
    "DELETE /admin/ads/:id/image": ({ ad }) => ({ id: ad.id }),

    "POST /admin/imports/products": () => ({
        query: { ...IMPORT, column_sku: 0 },
        file: "sku,name,base_unit\nT-1,Teh,btl",
    }),
    "POST /admin/imports/customers": fixture => ({
        query: { ...IMPORT, ...buildPriceListFilter(fixture) },
        file: "code,name\nK-1,Kios",
    }),
    "POST /admin/imports/price-items": fixture => ({
        query: { ...IMPORT, ...buildPriceListFilter(fixture), includes_tax: true },
        file: `sku,unit_price\n${fixture.product.sku},900`,
    }),
    "GET /admin/downloads/products": () => ({ query: FORMAT }),
    "GET /admin/downloads/customers": () => ({ query: FORMAT }),
    "GET /admin/downloads/price-items": fixture => ({
        query: { ...FORMAT, ...buildPriceListFilter(fixture) },
    }),

    "GET /admin/orders": fixture => ({ query: { ...LIST, ...buildOrderFilters(fixture) } }),
    "GET /admin/orders/print": fixture => ({ query: buildOrderFilters(fixture) }),
    "GET /admin/orders/export": fixture => ({
        query: { ...FORMAT, ...buildOrderFilters(fixture) },
    }),
    "GET /admin/orders/:id": ({ order }) => ({ id: order.id }),
    "POST /admin/orders/:id/void": ({ order }) => ({ id: order.id, body: { reason: "Reason" } }),
    "GET /admin/export-batches": () => ({ query: { ...LIST, is_downloaded: false } }),
    "GET /admin/export-batches/next": () => ({}),
    "POST /admin/export-batches": () => ({ body: { max_flag_count: 0 } }),
    "GET /admin/export-batches/:id/file": ({ batch }) => ({ id: batch.id, query: FORMAT }),
    "PUT /admin/export-batches/:id/downloaded": ({ batch }) => ({ id: batch.id }),

    "GET /admin/visits": fixture => ({ query: { ...LIST, ...buildVisitFilters(fixture) } }),
    "GET /admin/route-customers": fixture => ({
        query: { ...LIST, ...buildVisitFilters(fixture) },
    }),
    "GET /admin/dashboard": () => ({ query: { period: "month", date: "2025-01-08" } }),
    "GET /admin/setup-progress": () => ({}),
};

export const CONSOLE_ROUTES = { ...STAFF_ROUTES, ...OWNER_ROUTES };
export const ALL_ROUTES = { ...PUBLIC_ROUTES, ...PHONE_ROUTES, ...CONSOLE_ROUTES };
