import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../Hooks/useAccount.js";

const selectLoadedRecords = ({ isLoaded, records }) => (isLoaded ? records : null);

/** Returns `{ products, prices }` for a price list, or null until both have been read. */
export const useCatalogue = priceListId => {
    const { productStore, getPriceStore } = useAccount();
    const priceStore = getPriceStore(priceListId);
    const products = useStore(productStore, selectLoadedRecords);
    const prices = useStore(priceStore, selectLoadedRecords);

    useEffect(() => {
        productStore.loadRecords();
        priceStore.loadRecords();
    }, [productStore, priceStore]);

    return useMemo(() => products && prices && { products, prices }, [products, prices]);
};
