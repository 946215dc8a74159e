import { Box } from "@mantine/core";
import { useState } from "react";
import { PriceListSelect } from "../../Components/PriceListSelect.jsx";
import { PriceListDrawer } from "../priceLists/priceListDrawers.js";

const ADD_OPTION = { value: "add", label: "Add a price list…" };

export const PriceListQuestion = ({ label, preview, options, onChange, ...boxProps }) => {
    const [isAdding, setIsAdding] = useState(false);
    const selectPriceList = price_list_id => onChange({ price_list_id });
    return (
        <Box {...boxProps}>
            <PriceListSelect
                label={label}
                placeholder="Choose"
                isActiveOnly
                extraOptions={[ADD_OPTION]}
                value={options.price_list_id}
                error={preview.questions.price_list_id}
                onChange={value =>
                    value === ADD_OPTION.value ? setIsAdding(true) : selectPriceList(value)
                }
            />
            {isAdding && (
                <PriceListDrawer
                    onClose={() => setIsAdding(false)}
                    onSaved={priceList => selectPriceList(priceList.id)}
                />
            )}
        </Box>
    );
};
