import { act } from "@testing-library/react-native";

// Set-up through the stores, for tests of the screens that only report on orders and visits.

/** Saves a draft of 3 × `company.product`, whose grand total is Rp 41,625. */
export const saveDraft = (phone, { customer, product }) =>
    act(() =>
        phone.getAccount().draftStore.openNewOrder({
            customer,
            sourceLines: [{ product_id: product.id, qty_base: 3 }],
        }),
    );

/** Submits that draft in airplane mode, which stays on. */
export const queueOrder = async (phone, company) => {
    await phone.setAirplaneMode(true);
    await saveDraft(phone, company);
    await act(() => phone.getAccount().draftStore.submitOrder());
};

export const saveOpenVisit = (phone, customer) =>
    act(() => phone.getAccount().visitStore.startVisit(customer));

export const saveVisitWithoutOrder = async (phone, customer, reason = "Closed") => {
    const visit = await saveOpenVisit(phone, customer);
    await act(() => phone.getAccount().visitStore.endVisit(visit.id, reason));
};
