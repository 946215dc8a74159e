import { Chip } from "../../../Components/Chip.jsx";
import {
    ALL_FILTER,
    IN_ORDER_FILTER,
    listCategoryFilters,
    USUAL_FILTER,
} from "./productFilters.js";

export const ProductChips = ({ products, lineCount, selectedKey, onSelect }) =>
    [IN_ORDER_FILTER, USUAL_FILTER, ALL_FILTER, ...listCategoryFilters(products)].map(filter => (
        <Chip
            key={filter.key}
            label={filter === IN_ORDER_FILTER ? `${filter.label} ${lineCount}` : filter.label}
            isSelected={filter.key === selectedKey}
            onPress={() => onSelect(filter)}
        />
    ));
