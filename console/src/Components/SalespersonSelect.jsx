import { RecordSelect } from "./RecordSelect.jsx";

/** `isActiveOnly` leaves out disabled salespeople, except the selected one. */
export const SalespersonSelect = ({ isActiveOnly = false, ...selectProps }) => {
    const buildOptions = salespeople =>
        salespeople
            .filter(
                ({ id, status }) =>
                    !isActiveOnly || status !== "disabled" || id === selectProps.value,
            )
            .map(({ id, name, code }) => ({ value: id, label: `${name} (${code})` }));
    return <RecordSelect path="/salespeople" buildOptions={buildOptions} {...selectProps} />;
};
