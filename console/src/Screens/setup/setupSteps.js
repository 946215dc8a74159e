/** In dependency order. `key` is a field of `GET /admin/setup-progress`. */
export const SETUP_STEPS = [
    {
        key: "has_products",
        title: "Add your products",
        description: "Import your catalogue from Excel or CSV, or start with one product.",
        link: { label: "Add products", to: "/products" },
        importLink: { label: "Import products", to: "/products/import" },
    },
    {
        key: "has_prices",
        title: "Set your prices",
        description:
            "Add a price list, such as Retail, then enter its prices. A product without a price cannot be ordered.",
        link: { label: "Set prices", to: "/price-lists" },
        importLink: { label: "Import prices", to: "/price-lists/import" },
    },
    {
        key: "has_salespeople",
        title: "Add your salespeople",
        description:
            "Give each one a short code, such as S01, and a 6-digit PIN. They type both on their phone.",
        link: { label: "Add salespeople", to: "/salespeople" },
    },
    {
        key: "has_customers",
        title: "Add your customers",
        description:
            "Each shop needs a price list. Give it a salesperson and a visit day to put it on a route.",
        link: { label: "Add customers", to: "/customers" },
        importLink: { label: "Import customers", to: "/customers/import" },
    },
    {
        key: "has_phone",
        title: "Activate the first phone",
        description:
            "Give a salesperson your distributor code, their own code and their PIN to enter in the Sambang app. Your dashboard opens here as soon as they do. If the PIN is lost, set a new one.",
        link: { label: "Open salespeople", to: "/salespeople" },
    },
];
