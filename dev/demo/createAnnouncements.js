import dayjs from "dayjs";

const NEWS_ITEMS = [
    {
        dayOffset: -24,
        title: "Four products discontinued",
        body: "Soda Sarsaparila 330 ml, Mi Goreng Cakalang 120 g, Permen Asam 125 g and Jus Sirsak 1 L are no longer sold. Offer another flavour instead.",
    },
    {
        dayOffset: -15,
        title: "Check expiry dates on UHT milk",
        body: "Look at the shelf on every visit and move the oldest packs to the front. Write a visit note if any pack expires within a month.",
    },
    {
        dayOffset: -9,
        title: "Roadworks on Jl. Kopo",
        body: "Trucks cannot stop between Pasir Koja and Leuwipanjang for two weeks. Shops there get their goods by small van, one day later than usual.",
    },
    {
        dayOffset: -2,
        title: "This month's focus: sachet coffee",
        body: "Offer one carton to every shop that does not stock it yet.\n\nYou may give 5% off two cartons and 10% off five or more. Flavours can be mixed.",
    },
    {
        dayOffset: 0,
        title: "Warehouse closes at 15:00",
        body: "We count stock this afternoon. Orders that arrive later are packed tomorrow morning.",
    },
    {
        dayOffset: 0,
        title: "New oil prices next week",
        body: "Cooking oil ordered this week keeps the current price. Tell your customers today.",
    },
    {
        dayOffset: 3,
        title: "Sales meeting tomorrow at 07:30",
        body: "We meet at the warehouse before the routes start. Bring your product samples.",
    },
];

/** Creates past, current and scheduled news and one current ad, relative to the date `today`. */
export const createAnnouncements = async (adminClient, today) => {
    const getDate = dayOffset => dayjs(today).add(dayOffset, "day").format("YYYY-MM-DD");
    for (const { dayOffset, ...newsItem } of NEWS_ITEMS) {
        await adminClient.post("/admin/news", { ...newsItem, publish_date: getDate(dayOffset) });
    }
    await adminClient.post("/admin/ads", {
        title: "Teh Melati: new 1 L bottle",
        text: "In stock now, 12 per carton",
        link_url: "https://example.com/teh-melati",
        start_date: getDate(-7),
        end_date: getDate(60),
    });
};
