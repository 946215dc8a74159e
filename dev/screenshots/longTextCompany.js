import { DEFAULT_TIME_ZONE } from "@sambang/domain/timeZones";
import dayjs from "dayjs";
import { buildOrder, buildVisit } from "../testing/builders.js";
import { createCompanyWithPhone } from "../testing/testCompany.js";

export const LONG_CUSTOMER_NAME = "Koperasi Serba Usaha Karyawan Sumber Makmur Sejahtera Cimahi";
const LONG_PRODUCT_NAME = "Minyak Goreng Kelapa Sawit Dua Kali Penyaringan Jeriken 18 L";
const LARGE_UNIT_PRICE = 987_650;

const createLongAnnouncements = async (adminClient, today) => {
    await adminClient.post("/admin/news", {
        title: "New prices for cooking oil, sugar, flour and instant noodles apply to every wholesale customer from Monday",
        body: "Orders taken until Saturday keep this week's price. Tell your customers today.\n\n".repeat(
            8,
        ),
        publish_date: today,
    });
    await adminClient.post("/admin/ads", {
        title: LONG_PRODUCT_NAME,
        text: "Buy ten cartons this month and get a free display rack for the front of the shop",
        start_date: today,
        end_date: today,
    });
};

/** Like createCompany, with 60-character names and an order today whose total has 10 digits. */
export const createLongTextCompany = async serverUrl => {
    const today = new Date().toLocaleDateString("en-CA", { timeZone: DEFAULT_TIME_ZONE });
    const company = await createCompanyWithPhone(serverUrl, {
        distributor_name: "Distribusi Barang Konsumsi Nusantara Sejahtera Abadi Bandung",
    });
    const { adminClient, phoneClient, priceList, product, customer, salesperson } = company;

    await adminClient.updateSalesperson(salesperson, {
        name: "Sales 01 Wilayah Bandung Barat, Cimahi dan Padalarang Utara",
    });
    await adminClient.updateCustomer(customer, {
        name: LONG_CUSTOMER_NAME,
        address: "Kompleks Pergudangan Blok C No. 12–14, Jl. Raya Cibabat Km 9, Cimahi Utara",
        credit_limit: 2_500_000_000,
        visit_day: dayjs(today).day(),
    });
    await adminClient.updateProduct(product, { name: LONG_PRODUCT_NAME });
    await adminClient.setPrice(priceList, product, LARGE_UNIT_PRICE);
    await createLongAnnouncements(adminClient, today);

    const lines = [{ product, qty_base: 8000, unit_price: LARGE_UNIT_PRICE }];
    await phoneClient.postOrder(buildOrder({ customer, lines }));
    await phoneClient.postVisit(
        buildVisit({ customer, outcome: "no_order", no_order_reason: "Stock sufficient" }),
    );
    await adminClient.resetDevice(salesperson);
    return company;
};
