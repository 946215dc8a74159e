import { useEffect } from "react";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { getCategoryIndex } from "../../Stores/productSelectors.js";

/** Sorts and indexes the products while the salesperson greets the customer, not at "Take order". */
export const useProductIndexPreload = () => {
    const products = useRecords(useAccount().productStore);

    useEffect(() => {
        // The timeout lets the screen draw first.
        const timer = setTimeout(() => getCategoryIndex(products));
        return () => clearTimeout(timer);
    }, [products]);
};
