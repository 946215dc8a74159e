import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAccount } from "../../../Hooks/useAccount.js";

// Each part of Order Entry selects only what it shows, so that a tap renders one row and the footer.

export const useDraft = selector => useStore(useAccount().draftStore, useShallow(selector));

/** Returns the fields of the edited order that no line change affects. */
export const useDraftIdentity = () =>
    useDraft(({ order }) => ({
        id: order.id,
        status: order.status,
        customer_id: order.customer_id,
        customer_name: order.customer_name,
        price_list_id: order.price_list_id,
    }));

export const useDraftLine = productId =>
    useDraft(({ order }) => order.lines.find(line => line.product_id === productId));

/** Returns the product ids of the lines, in the order of entry. */
export const useLineProductIds = () =>
    useDraft(({ order }) => order.lines.map(line => line.product_id));
