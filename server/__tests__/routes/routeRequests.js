import { createStaffClient } from "@sambang/dev/testing/adminClient";
import { createAd, createNews, PNG_BYTES, uploadAdImage } from "@sambang/dev/testing/announcements";
import { buildOrder, buildVisit } from "@sambang/dev/testing/builders";
import { createHttpClient } from "@sambang/dev/testing/httpClient";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { OWNER_ROUTES, PHONE_ROUTES, PUBLIC_ROUTES } from "./routeTable.js";

const ACTIVITY_TIME = "2025-01-08T03:00:00Z";

/** Creates a distributor with one record of every kind that a route can name. */
export const createRouteFixture = async serverUrl => {
    const company = await createCompanyWithPhone(serverUrl);
    const { adminClient, phoneClient, customer, product } = company;
    // Files hold names but no ids. With its id in its name, a record is recognizable in them too.
    await adminClient.updateCustomer(customer, { name: `Warung ${customer.id}` });
    await adminClient.updateProduct(product, { name: `Sabun ${product.id}` });
    const postOrder = () =>
        phoneClient.postOrder(buildOrder({ customer, product, submitted_at: ACTIVITY_TIME }));
    return {
        ...company,
        anonymousClient: createHttpClient(serverUrl),
        staffClient: await createStaffClient(adminClient),
        news: await createNews(adminClient),
        ad: await uploadAdImage(adminClient, await createAd(adminClient), PNG_BYTES),
        visit: await phoneClient.postVisit(buildVisit({ customer, check_in_at: ACTIVITY_TIME })),
        exportedOrder: await postOrder(),
        batch: await adminClient.post("/admin/export-batches"),
        order: await postOrder(),
    };
};

/** Returns the least privileged client of `fixture` that may call `route`. */
export const selectPermittedClient = (fixture, route) => {
    if (route in PUBLIC_ROUTES) {
        return fixture.anonymousClient;
    }
    if (route in PHONE_ROUTES) {
        return fixture.phoneClient;
    }
    return route in OWNER_ROUTES ? fixture.adminClient : fixture.staffClient;
};

const buildUpload = file => {
    const form = new FormData();
    form.set("file", new Blob([file]), "upload");
    return form;
};

export const sendRouteRequest = (client, route, { id = "", query, body, file, headers }) => {
    const [method, pathPattern] = route.split(" ");
    const path = pathPattern.replace(/:id|\*/, encodeURIComponent(id));
    const payload = file === undefined ? body : buildUpload(file);
    return client.send(method, `${path}?${new URLSearchParams(query)}`, payload, headers);
};
