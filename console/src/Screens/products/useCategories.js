import { useApiQuery } from "../../Api/queries.js";

export const useCategories = () => useApiQuery("/product-categories").data?.categories ?? [];
