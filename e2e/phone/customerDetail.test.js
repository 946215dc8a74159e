import { buildOrder } from "@sambang/dev/testing/builders";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { formatMoney } from "@sambang/domain/formats";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createFailingNetwork } from "./support/failingNetwork.js";
import { openTab, tapButton } from "./support/gestures.js";
import { saveDraft } from "./support/phoneRecords.js";
import { startPhoneWithRoute } from "./support/routeCompany.js";
import { createTestCompany, SERVER_URL, startActivatedPhone } from "./support/testPhone.jsx";

const openCustomer = async (name = "Toko Sumber Rejeki") => {
    await openTab("Customers");
    await tapButton(name);
    await screen.findByRole("heading", { name });
};

test("shows the contact, price list and credit limit", async () => {
    await startPhoneWithRoute();

    await openCustomer();

    expect(screen.getByText("C-0142 · Friday route")).toBeOnTheScreen();
    expect(screen.getByText("Jl. Kenanga 14, Bandung")).toBeOnTheScreen();
    expect(screen.getByLabelText("Price list: Wholesale")).toBeOnTheScreen();
    expect(screen.getByLabelText(`Credit limit: ${formatMoney(500_000)}`)).toBeOnTheScreen();
});

test("says what a customer with only a name lacks", async () => {
    await startPhoneWithRoute();

    await openCustomer("Warung Berkah");

    expect(screen.getByText("No phone number")).toBeOnTheScreen();
    expect(screen.getByLabelText("Credit limit: No limit")).toBeOnTheScreen();
    expect(screen.getByText("No orders yet")).toBeOnTheScreen();
});

test("calls the customer", async () => {
    await startPhoneWithRoute();
    await openCustomer();

    await tapButton("Call 022 555 0142");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:0225550142");
});

test("lists the last 5 orders, newest first", async () => {
    const company = await createCompanyWithPhone(SERVER_URL);
    const { adminClient, phoneClient, customer, product, salesperson } = company;
    for (const day of [1, 2, 3, 4, 5, 6]) {
        const submitted_at = `2025-03-0${day}T05:00:00.000Z`;
        await phoneClient.postOrder(
            buildOrder({ customer, product, submitted_at, number: `SP-2025030${day}-001` }),
        );
    }
    await adminClient.resetDevice(salesperson);
    await startActivatedPhone(company);

    await openCustomer();

    expect(screen.getAllByText(/^SP-/).map(text => text.props.children)).toEqual([
        "SP-20250306-001",
        "SP-20250305-001",
        "SP-20250304-001",
        "SP-20250303-001",
        "SP-20250302-001",
    ]);
});

test("does not claim that there are no orders before the history has arrived", async () => {
    const { httpAdapter } = createFailingNetwork(({ url }) => url === "/customer-history");
    await startActivatedPhone(await createTestCompany(), { httpAdapter });

    await openCustomer();

    expect(screen.getByText("Past orders not synced yet")).toBeOnTheScreen();
});

test("leads to the customer's draft", async () => {
    const { company, phone } = await startPhoneWithRoute();
    await saveDraft(phone, company);
    await openCustomer();

    await tapButton("Draft not submitted");

    expect(await screen.findByText("Minyak Goreng 1 L")).toBeOnTheScreen();
});

test("says so when the open customer is deactivated", async () => {
    const { company, phone } = await startPhoneWithRoute();
    await openCustomer();

    await company.adminClient.updateCustomer(company.customer, { active: false });
    await phone.enterForeground();

    expect(screen.getByText("This customer is no longer on your list")).toBeOnTheScreen();
});
