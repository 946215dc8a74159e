import { screen } from "@testing-library/react-native";
import { DAY_MS, startPhoneOnFriday } from "./support/fixedDate.js";
import { openTab, tapButton } from "./support/gestures.js";
import { createTestCompany } from "./support/testPhone.jsx";

const TITLE = "Warehouse closes at 15:00";
const BODY = "Later orders are delivered on Monday.";

const postNews = ({ adminClient }, values) =>
    adminClient.post("/admin/news", {
        title: TITLE,
        body: BODY,
        publish_date: "2027-01-08",
        ...values,
    });

/** Posts one item for each of `newsValues`, and opens the News tab. */
const openNewsTab = async (...newsValues) => {
    const company = await createTestCompany();
    const items = await Promise.all(newsValues.map(values => postNews(company, values)));
    const phone = await startPhoneOnFriday(company);
    await openTab("News");
    return { company, phone, items };
};

test("Acceptance check 9: news arrives in bold, and turns normal after it is opened", async () => {
    const { company } = await openNewsTab();
    await postNews(company);

    await tapButton("Sync now");
    expect(await screen.findByText(TITLE)).toHaveStyle({ fontFamily: "Poppins-Bold" });

    await tapButton(TITLE);
    await tapButton("Back");
    expect(await screen.findByText(TITLE)).toHaveStyle({ fontFamily: "Poppins-Regular" });
});

test("shows the title, body and date in the detail", async () => {
    await openNewsTab({ publish_date: "2027-01-06" });

    await tapButton(TITLE);

    expect(await screen.findByRole("heading", { name: TITLE })).toBeOnTheScreen();
    expect(screen.getByText(BODY)).toBeOnTheScreen();
    expect(screen.getByText("Wednesday, 6 January")).toBeOnTheScreen();
});

test("lists the past 30 days, newest first", async () => {
    await openNewsTab(
        { title: "Age 29 days", publish_date: "2026-12-10" },
        { title: "Age 0 days", publish_date: "2027-01-08" },
        { title: "Age 31 days", publish_date: "2026-12-08" },
    );

    const titles = (await screen.findAllByText(/^Age/)).map(text => text.props.children);

    expect(titles).toEqual(["Age 0 days", "Age 29 days"]);
});

test("shows an item dated tomorrow after midnight, without a connection", async () => {
    const { phone } = await openNewsTab({ publish_date: "2027-01-09" });
    await phone.setAirplaneMode(true);
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();

    await phone.advanceTime(DAY_MS);

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test("keeps the tab's unread count after a restart", async () => {
    const { phone } = await openNewsTab({ title: TITLE }, { title: "New prices" });
    await tapButton(TITLE);

    await phone.launchApp();

    expect(await screen.findByRole("tab", { name: "News, 1 unread" })).toBeOnTheScreen();
});

test("says so when the open item is withdrawn", async () => {
    const { company, phone, items } = await openNewsTab({ title: TITLE });
    await tapButton(TITLE);

    await company.adminClient.patch(`/admin/news/${items[0].id}`, { active: false });
    await phone.enterForeground();

    expect(screen.getByText("Your office withdrew this news")).toBeOnTheScreen();
});

test("says No news today when there is none", async () => {
    await openNewsTab();

    expect(await screen.findByRole("heading", { name: "No news today" })).toBeOnTheScreen();
});

test("opens the latest headline from Home", async () => {
    await openNewsTab(
        { title: TITLE },
        { title: "Older", body: "Older", publish_date: "2027-01-07" },
    );
    await openTab("Home");

    await tapButton(/Latest news/);

    expect(await screen.findByText(BODY)).toBeOnTheScreen();
});
