import { formatNumber } from "@sambang/domain/formats";
import { screen } from "@testing-library/react-native";
import { DAY_MS } from "./support/fixedDate.js";
import { fillField, openTab, tapButton } from "./support/gestures.js";
import { listRowTexts } from "./support/listRows.js";
import { saveOpenVisit, saveVisitWithoutOrder } from "./support/phoneRecords.js";
import { startPhoneWithRoute } from "./support/routeCompany.js";
import { createTestCompany, startActivatedPhone } from "./support/testPhone.jsx";

const openCustomersTab = async () => {
    const fixture = await startPhoneWithRoute();
    await openTab("Customers");
    return fixture;
};

const listCustomerNames = () => listRowTexts(/^(Toko|Warung|Kafé) /);

const getCustomerRow = name => screen.getByRole("button", { name });

const searchCustomers = query => fillField("Search customers", query);

test("opens on today's route", async () => {
    await openCustomersTab();

    expect(listCustomerNames()).toEqual(["Toko Sumber Rejeki", "Warung Berkah"]);
});

test("lists every customer by name under All", async () => {
    await openCustomersTab();

    await tapButton("All 3");

    expect(listCustomerNames()).toEqual(["Kafé Mawar", "Toko Sumber Rejeki", "Warung Berkah"]);
});

test.each([
    ["REJEKI toko", "Toko Sumber Rejeki"],
    ["c-0087", "Warung Berkah"],
    ["kafe", "Kafé Mawar"],
])("a search for %p finds %s", async (query, expectedName) => {
    await openCustomersTab();

    await searchCustomers(query);

    expect(listCustomerNames()).toEqual([expectedName]);
});

test("offers the matches outside today's route when that filter is chosen", async () => {
    await openCustomersTab();
    await tapButton("Today's route 2");
    await searchCustomers("mawar");

    await tapButton("Show 1 other match");

    expect(listCustomerNames()).toEqual(["Kafé Mawar"]);
});

test("shows the whole route from Home's See all, after an earlier search", async () => {
    await openCustomersTab();
    await tapButton("All 3");
    await searchCustomers("mawar");
    await openTab("Home");

    await tapButton("See all");

    expect(listCustomerNames()).toEqual(["Toko Sumber Rejeki", "Warung Berkah"]);
});

test("keeps a search after a look at a customer", async () => {
    await openCustomersTab();
    await searchCustomers("mawar");

    await tapButton("Kafé Mawar");
    await tapButton("Back");

    expect(listCustomerNames()).toEqual(["Kafé Mawar"]);
});

test("returns to the route when a visit starts after a search", async () => {
    const { company, phone } = await openCustomersTab();
    await searchCustomers("rejeki");

    await saveOpenVisit(phone, company.customer);

    expect(listCustomerNames()).toEqual(["Toko Sumber Rejeki", "Warung Berkah"]);
});

test("says so when nothing matches", async () => {
    await openCustomersTab();

    await searchCustomers("apotek");

    expect(await screen.findByText("No customer matches “apotek”")).toBeOnTheScreen();
});

test("moves a visited customer to the end of the route, with the outcome", async () => {
    const { company, phone } = await openCustomersTab();

    await saveVisitWithoutOrder(phone, company.customer, "Owner absent");

    expect(listCustomerNames()).toEqual(["Warung Berkah", "Toko Sumber Rejeki"]);
    expect(getCustomerRow("Toko Sumber Rejeki")).toHaveTextContent(/Today, 10:00.*Owner absent/);
});

test("marks the customer of the open visit", async () => {
    const { company, phone } = await openCustomersTab();

    await saveOpenVisit(phone, company.customer);

    expect(getCustomerRow("Toko Sumber Rejeki")).toHaveTextContent(/Visiting/);
});

test("shows the address and the last visit date in a row", async () => {
    const { company, phone } = await openCustomersTab();
    await saveVisitWithoutOrder(phone, company.customer);

    await phone.advanceTime(7 * DAY_MS);

    expect(getCustomerRow("Toko Sumber Rejeki")).toHaveTextContent(
        /Jl. Kenanga 14.*Last visit 8 Jan/,
    );
    expect(getCustomerRow("Warung Berkah")).toHaveTextContent(/Not visited yet/);
});

test("drops a deactivated customer from search", async () => {
    const { company, phone } = await openCustomersTab();
    await company.adminClient.updateCustomer(company.customer, { active: false });
    await phone.enterForeground();

    await searchCustomers("rejeki");

    expect(listCustomerNames()).toEqual([]);
});

test("asks for customers when there are none", async () => {
    const company = await createTestCompany();
    await company.adminClient.updateCustomer(company.customer, { active: false });
    await startActivatedPhone(company);

    await openTab("Customers");

    expect(
        await screen.findByText("No customers yet – ask your admin to add them on the console"),
    ).toBeOnTheScreen();
});

test("mounts only the visible rows of 3,000 customers", async () => {
    const company = await createTestCompany();
    const csvRows = Array.from(
        { length: 2999 },
        (_, index) => `T-${index},Toko ${index},Wholesale\n`,
    );
    const form = new FormData();
    form.set("file", new Blob(["code,name,price_list\n", ...csvRows]), "customers.csv");
    await company.adminClient.post("/admin/imports/customers", form);
    await startActivatedPhone(company);

    await openTab("Customers");
    await screen.findByRole("button", { name: `All ${formatNumber(3000)}` });

    expect(listCustomerNames()).toContain("Toko 0");
    expect(listCustomerNames().length).toBeLessThan(30);
});
