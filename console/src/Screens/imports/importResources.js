export const IMPORT_RESOURCES = {
    products: {
        noun: "products",
        parent: { label: "Products", to: "/products" },
        matchingRule:
            "Rows are matched by SKU. A known SKU changes that product, and a new one adds a product.",
        columnHints: [
            { field: "sku", headers: "SKU, Kode Barang", example: "MG-1000", isRequired: true },
            {
                field: "name",
                headers: "Name, Nama Barang",
                example: "Minyak Goreng 1 L",
                isRequired: true,
            },
            { field: "base_unit", headers: "Base unit, Satuan", example: "pcs", isRequired: true },
            { field: "category", headers: "Category, Kategori", example: "Sembako" },
            { field: "large_unit", headers: "Large unit, Satuan Besar", example: "ctn" },
            { field: "units_per_large", headers: "Units per large, Isi", example: "12" },
            { field: "tax_rate", headers: "Tax rate, PPN", example: "11%" },
            { field: "active", headers: "Active, Aktif", example: "yes, no, ya or tidak" },
        ],
    },
    customers: {
        noun: "customers",
        parent: { label: "Customers", to: "/customers" },
        matchingRule:
            "Rows are matched by code. A known code changes that customer, and a new one adds a customer.",
        columnHints: [
            { field: "code", headers: "Code, Kode Pelanggan", example: "C-0142", isRequired: true },
            {
                field: "name",
                headers: "Name, Nama Pelanggan",
                example: "Toko Sumber Rejeki",
                isRequired: true,
            },
            {
                field: "price_list",
                headers: "Price list, Daftar Harga",
                example: "Grosir, or choose in the next step",
            },
            { field: "address", headers: "Address, Alamat", example: "Jl. Kenanga 14, Bandung" },
            { field: "phone", headers: "Phone, Telepon", example: "022 555 0142" },
            {
                field: "credit_limit",
                headers: "Credit limit, Limit Kredit",
                example: "Rp 5.000.000",
            },
            {
                field: "visit_day",
                headers: "Visit day, Hari Kunjungan",
                example: "Senin or Monday",
            },
            { field: "salesperson_code", headers: "Salesperson, Kode Sales", example: "S01" },
            { field: "active", headers: "Active, Aktif", example: "yes, no, ya or tidak" },
        ],
    },
    "price-items": {
        noun: "prices",
        parent: { label: "Price lists", to: "/price-lists" },
        matchingRule:
            "Import the products first. Prices may be per carton or include tax, and a price list that the file names is added if it is missing.",
        columnHints: [
            { field: "sku", headers: "SKU, Kode Barang", example: "MG-1000", isRequired: true },
            {
                field: "unit_price",
                headers: "Price, Harga",
                example: "Rp 12.500, or - for no price",
                isRequired: true,
            },
            {
                field: "price_list",
                headers: "Price list, Daftar Harga",
                example: "Grosir, or choose in the next step",
            },
            { field: "unit", headers: "Unit, Satuan", example: "pcs or ctn" },
        ],
    },
};
