import { VISIT_RESULT_LABELS, VisitResult } from "@sambang/domain/visitResults";
import { NO_ORDER_REASONS } from "@sambang/domain/visits";
import { OptionSelect } from "../../Components/OptionSelect.jsx";

const RESULT_OPTIONS = Object.entries(VISIT_RESULT_LABELS).map(([value, label]) => ({
    value,
    label,
}));

export const OutcomeFilters = ({ urlState: { values, setValues } }) => (
    <>
        <OptionSelect
            aria-label="Outcome"
            emptyLabel="All outcomes"
            data={RESULT_OPTIONS}
            miw={190}
            value={values.result}
            onChange={result => setValues({ result, no_order_reason: "" })}
        />
        {values.result === VisitResult.NO_ORDER && (
            <OptionSelect
                aria-label="Reason"
                emptyLabel="All reasons"
                data={NO_ORDER_REASONS}
                value={values.no_order_reason}
                onChange={no_order_reason => setValues({ no_order_reason })}
            />
        )}
    </>
);
