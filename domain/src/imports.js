export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_SIZE_LABEL = "20 MB";
export const MAX_IMPORT_ROWS = 200_000;

/** The fields of each import with their labels, in the column order of its download. */
export const IMPORT_FIELD_LABELS = {
    products: {
        sku: "SKU",
        name: "Name",
        category: "Category",
        base_unit: "Base unit",
        large_unit: "Large unit",
        units_per_large: "Units per large",
        tax_rate: "Tax rate",
        active: "Active",
    },
    customers: {
        code: "Code",
        name: "Name",
        address: "Address",
        phone: "Phone",
        price_list: "Price list",
        credit_limit: "Credit limit",
        visit_day: "Visit day",
        salesperson_code: "Salesperson",
        active: "Active",
    },
    "price-items": {
        price_list: "Price list",
        sku: "SKU",
        unit_price: "Price",
        unit: "Unit",
    },
};

/** The value of a `column_<field>` option that leaves the field out of the import. */
export const NO_COLUMN = "none";

/** The `header_row` of a file that starts with data. */
export const NO_HEADER_ROW = 0;

/** The unit that a file's prices are for. With COLUMN, each row names its unit. */
export const PriceUnit = { BASE: "base", LARGE: "large", COLUMN: "column" };

export const RowResult = {
    INVALID: "invalid",
    UPDATED: "updated",
    CREATED: "created",
    IGNORED: "ignored",
    UNCHANGED: "unchanged",
};
