import { RecordSelect } from "./RecordSelect.jsx";

/** `isActiveOnly` leaves out deactivated price lists, except the selected one. */
export const PriceListSelect = ({ isActiveOnly = false, ...selectProps }) => {
    const buildOptions = priceLists =>
        priceLists
            .filter(({ id, active }) => !isActiveOnly || active || id === selectProps.value)
            .map(({ id, name }) => ({ value: id, label: name }));
    return <RecordSelect path="/price-lists" buildOptions={buildOptions} {...selectProps} />;
};
