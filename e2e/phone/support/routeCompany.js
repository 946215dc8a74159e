import { startPhoneOnFriday } from "./fixedDate.js";
import { createTestCompany } from "./testPhone.jsx";

const FRIDAY = 5;
const SATURDAY = 6;

/**
 * Starts a phone on a Friday. Today's route has Toko Sumber Rejeki, which is `company.customer`, and
 * Warung Berkah. Saturday's has Kafé Mawar.
 */
export const startPhoneWithRoute = async () => {
    const company = await createTestCompany();
    const { adminClient, customer, priceList } = company;
    await adminClient.updateCustomer(customer, { visit_day: FRIDAY, credit_limit: 500_000 });
    for (const values of [
        { code: "C-0087", name: "Warung Berkah", visit_day: FRIDAY },
        { code: "C-0203", name: "Kafé Mawar", visit_day: SATURDAY },
    ]) {
        await adminClient.createCustomer({ ...values, price_list_id: priceList.id });
    }
    return { company, phone: await startPhoneOnFriday(company) };
};
