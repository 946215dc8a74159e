import { normalizeWords } from "../cells/cells.js";

// Each field has a list of patterns, from the most to the least specific. A pattern is tested
// against a header in lower case, without spaces and punctuation.

const SKU_NAMES = [
    /^((kode|kd|no|nomor)?sku|(kode|kd|no|nomor)(barang|brg|produk|item)|(product|item)(code|sku|no|number))$/,
    /^(kode|code|id(barang|produk)|(product|item)id)$/,
];

const PRICE_LIST_NAMES = [
    /^(price(list|listname|level|group)|(nama)?(daftar|level|tingkat|tipe|jenis|kategori|kelompok|golongan|grup)harga)$/,
];

const ACTIVE_NAMES = [/^((is)?active|(status)?aktif)$/];

export const PRODUCT_COLUMN_NAMES = {
    sku: SKU_NAMES,
    name: [
        /^(nama(barang|brg|produk|item)|(product|item)name)$/,
        /^(nama|name)$/,
        /^(barang|produk|product|item|deskripsi(barang)?|(item)?description)$/,
    ],
    category: [
        /^(kategori(barang|produk)?|(product|item)?category)$/,
        /^((kelompok|golongan|jenis|grup)(barang|produk)?|group)$/,
    ],
    base_unit: [
        /^((base|small)unit|(satuan|sat|unit)(1|dasar|kecil|terkecil))$/,
        /^(satuan|sat|unit|uom)$/,
    ],
    large_unit: [/^(largeunit|(satuan|sat|unit)(2|besar))$/],
    units_per_large: [
        /^((units|pcs|qty)(per)?(large|largeunit|carton|karton|ctn|case|dus)|isi(per)?(karton|krt|ctn|dus|box|satuanbesar|satuan2|pcs)?)$/,
        /^(konversi|rasio)(satuan)?2?$/,
    ],
    tax_rate: [/^((tax|vat)rate|tarif(ppn|pajak))$/, /^(tax|vat|ppn|pajak)$/],
    active: ACTIVE_NAMES,
};

export const CUSTOMER_COLUMN_NAMES = {
    code: [
        /^((kode|kd)(pelanggan|customer|cust|toko|outlet)|(customer|cust|outlet)code)$/,
        /^(kode|code)$/,
        /^((id|no|nomor)(pelanggan|customer|outlet)|customer(id|no|number))$/,
    ],
    name: [
        /^(nama(pelanggan|customer|cust|toko|outlet)|(customer|cust|outlet|shop|store)name)$/,
        /^(nama|name)$/,
        /^(pelanggan|customer|toko|outlet)$/,
    ],
    address: [
        /^(alamat(pelanggan|toko|outlet|lengkap|1)?|address1?)$/,
        /^alamat(kirim|pengiriman)$/,
    ],
    phone: [
        /^((no|nomor)?(telepon|telpon|telp|tlp)(hp)?|(tele)?phone(no|number)?|tel)$/,
        /^((no|nomor)?(hp|hpwa|handphone|wa|whatsapp)|mobile)$/,
    ],
    price_list: PRICE_LIST_NAMES,
    credit_limit: [
        /^(creditlimit|(limit|batas|plafon|plafond)(kredit|piutang)|plafond?)(rp|idr)?$/,
    ],
    visit_day: [/^(visitday|(hari|jadwal)kunjungan)$/, /^(hari|day)$/],
    salesperson_code: [
        /^((kode|kd)sales(man)?|sales(person|man)?code)$/,
        /^(nama)?sales(person|man)?$/,
    ],
    active: ACTIVE_NAMES,
};

export const PRICE_COLUMN_NAMES = {
    price_list: PRICE_LIST_NAMES,
    sku: SKU_NAMES,
    // Every selling price matches the same pattern, so that the user must choose among several.
    unit_price: [
        /^unitprice$/,
        /^(?!price(list|level|group)|.*(beli|pokok|modal|cost|purchase))(harga|hrg|.*price|grosir$|eceran$)/,
    ],
    unit: [/^(satuan|sat|unit|uom)$/],
};

const MAX_HEADER_LENGTH = 100;

const normalizeHeader = header =>
    normalizeWords(header.slice(0, MAX_HEADER_LENGTH)).replaceAll(" ", "");

/** Returns, for each field, the indexes of the `headers` that match its most specific pattern. */
export const matchColumns = (headers, columnNames) => {
    const names = headers.map(normalizeHeader);
    const findIndexes = pattern =>
        names.flatMap((name, index) => (pattern.test(name) ? index : []));
    return Object.fromEntries(
        Object.entries(columnNames).map(([field, patterns]) => [
            field,
            patterns.map(findIndexes).find(indexes => indexes.length > 0) ?? [],
        ]),
    );
};
