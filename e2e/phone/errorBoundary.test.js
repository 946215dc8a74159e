import { act, screen } from "@testing-library/react-native";
import { openTab, tapButton } from "./support/gestures.js";
import { queueOrder } from "./support/phoneRecords.js";
import { startPhoneWithRoute } from "./support/routeCompany.js";

const NEWS_WITHOUT_BODY = { id: "1", title: "New prices", publish_date: "2027-01-08" };

test("reopens at Home, with its orders, after a screen fails to render", async () => {
    const { company, phone } = await startPhoneWithRoute();
    await queueOrder(phone, company);
    act(() =>
        phone.getAccount().newsStore.setState({ records: new Map([["1", NEWS_WITHOUT_BODY]]) }),
    );
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});

    await openTab("News");
    await tapButton("Reopen Sambang");

    expect(await screen.findByLabelText("Waiting to sync: 1")).toBeOnTheScreen();
});
