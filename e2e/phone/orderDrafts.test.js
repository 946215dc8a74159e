import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, tapButton } from "./support/gestures.js";
import { listRowTexts } from "./support/listRows.js";
import { createNumberedProducts, OIL_NAME } from "./support/orderData.js";
import {
    addProduct,
    findGrandTotal,
    listSyncedOrders,
    startAtCustomer,
    startAtOrderEntry,
    startAtVisitWithDraft,
    submitOrder,
} from "./support/orderSteps.js";
import { createTestCompany } from "./support/testPhone.jsx";

/** Leaves a draft, applies `change` at the office, syncs, and opens the draft again. */
const reopenDraftAfter = async change => {
    const context = await startAtVisitWithDraft();
    await change(context);
    await context.phone.enterForeground();
    await tapButton("Continue order");
};

test("keeps a draft after Back", async () => {
    await startAtVisitWithDraft();

    await tapButton("Continue order");

    expect(await findGrandTotal("Rp 13,875")).toBeOnTheScreen();
});

test("keeps a draft when the app is killed", async () => {
    const { phone } = await startAtOrderEntry();
    await addProduct();
    await tapButton("One pcs more");

    await phone.launchApp();
    await tapButton("Resume");
    await tapButton("Continue order");

    expect(await findGrandTotal("Rp 27,750")).toBeOnTheScreen();
});

test("does not send an order that is saved as a draft", async () => {
    const context = await startAtOrderEntry();
    await addProduct();

    await tapButton("Save as Draft");
    await context.phone.enterForeground();

    expect(await screen.findByText("Draft")).toBeOnTheScreen();
    expect(await listSyncedOrders(context)).toEqual([]);
});

test("discards a draft from Order Entry", async () => {
    await startAtOrderEntry();
    await addProduct();
    await tapButton("In order 1");

    await tapButton("Discard this order");
    await tapButton("Discard draft");

    expect(await screen.findByText("Take order")).toBeOnTheScreen();
    expect(screen.queryByText("Draft")).not.toBeOnTheScreen();
});

test("discards a draft from its summary", async () => {
    await startAtVisitWithDraft();
    await tapButton("Draft");

    await tapButton("Discard");
    await tapButton("Discard draft");

    expect(await screen.findByText("Take order")).toBeOnTheScreen();
    expect(screen.queryByText("Draft")).not.toBeOnTheScreen();
});

test("reprices a reopened draft, and names the changed line", async () => {
    await reopenDraftAfter(({ adminClient, priceList, product }) =>
        adminClient.setPrice(priceList, product, 13_000),
    );

    expect(await screen.findByText(`${OIL_NAME}: now Rp 13,000, was Rp 12,500`)).toBeOnTheScreen();
    expect(await findGrandTotal("Rp 14,430")).toBeOnTheScreen();
});

test("warns on a draft's line when its product is deactivated", async () => {
    await reopenDraftAfter(({ adminClient, product }) =>
        adminClient.updateProduct(product, { active: false }),
    );

    expect(await screen.findByText("No longer sold")).toBeOnTheScreen();
});

test("leaves a deactivated product out of the search", async () => {
    await reopenDraftAfter(({ adminClient, product }) =>
        adminClient.updateProduct(product, { active: false }),
    );

    await fillField("Search products", "minyak");

    expect(screen.getByText("No product matches “minyak”")).toBeOnTheScreen();
});

test("warns on a draft when its customer is deactivated", async () => {
    await reopenDraftAfter(({ adminClient, customer }) =>
        adminClient.updateCustomer(customer, { active: false }),
    );

    expect(await screen.findByText("The office may reject this order.")).toBeOnTheScreen();
});

test("submits one order on a double tap", async () => {
    const context = await startAtOrderEntry();
    await addProduct();
    const submitButton = screen.getByRole("button", { name: "Submit" });

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    await screen.findByText("Synced");
    expect(await listSyncedOrders(context)).toHaveLength(1);
});

test("takes an order without a visit", async () => {
    const context = await startAtCustomer();

    await tapButton("Order without visit");
    await addProduct();
    await submitOrder();

    expect(await listSyncedOrders(context)).toMatchObject([{ status: "synced", visit_id: null }]);
});

describe("when two of its three products are deactivated", () => {
    beforeEach(async () => {
        const company = await createTestCompany();
        const products = await createNumberedProducts(company, 3);
        const { phone, adminClient } = await startAtOrderEntry(company);
        for (const product of products) {
            await addProduct(product.name);
        }
        await adminClient.updateProduct(products[0], { active: false });
        await adminClient.updateProduct(products[1], { active: false });
        await phone.enterForeground();
        await tapButton("In order 3");
    });

    test("one tap removes both", async () => {
        await tapButton("Remove 2 products");

        expect(listRowTexts(/^Product \d+$/)).toEqual(["Product 003"]);
    });

    test("Undo puts both back in the order of entry", async () => {
        await tapButton("Remove 2 products");

        await tapButton("Undo");

        expect(listRowTexts(/^Product \d+$/)).toEqual([
            "Product 001",
            "Product 002",
            "Product 003",
        ]);
    });
});

describe("when storage is full", () => {
    const startWithUnsavedLine = async () => {
        const { phone } = await startAtOrderEntry();
        phone.dependencies.storage.isFull = true;
        await addProduct();
        await screen.findByText("Not saved. Free up space on this phone.");
        return phone;
    };

    test("Submit shows an error with the order still on screen", async () => {
        await startWithUnsavedLine();

        await tapButton("Submit");

        expect(await screen.findByText(/^Could not save on this phone/)).toBeOnTheScreen();
        expect(screen.getByText(/^1 pcs ×/)).toBeOnTheScreen();
        expect(screen.queryByText("Queued")).not.toBeOnTheScreen();
    });

    test("Submit succeeds once there is space", async () => {
        const phone = await startWithUnsavedLine();
        await tapButton("Submit");

        phone.dependencies.storage.isFull = false;
        await submitOrder();

        expect(await screen.findByText("Synced")).toBeOnTheScreen();
    });

    test("the draft is saved on return from freeing space", async () => {
        const phone = await startWithUnsavedLine();

        phone.dependencies.storage.isFull = false;
        await phone.enterForeground();
        await phone.launchApp();

        expect(await screen.findByText("1 draft not submitted")).toBeOnTheScreen();
    });

    test("Back asks before the order is lost", async () => {
        await startWithUnsavedLine();

        await tapButton("Back");

        expect(await screen.findByText("This order is not saved")).toBeOnTheScreen();
    });

    test("the salesperson can leave without saving", async () => {
        await startWithUnsavedLine();
        await tapButton("Back");

        await tapButton("Leave without saving");

        expect(await screen.findByText("Take order")).toBeOnTheScreen();
    });

    test("Back saves the draft once there is space", async () => {
        const phone = await startWithUnsavedLine();

        phone.dependencies.storage.isFull = false;
        await tapButton("Back");

        expect(await screen.findByText("Draft")).toBeOnTheScreen();
    });
});
