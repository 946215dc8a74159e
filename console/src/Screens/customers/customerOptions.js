import { VISIT_DAY_NAMES } from "@sambang/domain/visits";

/** The option, and the server's filter value, for no salesperson or no visit day. */
export const NULL_OPTION_VALUE = "none";

export const UNASSIGNED_OPTION = { value: NULL_OPTION_VALUE, label: "Unassigned" };

const [sundayOption, ...otherDayOptions] = VISIT_DAY_NAMES.map((label, visit_day) => ({
    value: String(visit_day),
    label,
}));

export const VISIT_DAY_OPTIONS = [
    ...otherDayOptions,
    sundayOption,
    { value: NULL_OPTION_VALUE, label: "No visit day" },
];

export const readSalespersonId = optionValue =>
    optionValue === NULL_OPTION_VALUE ? null : optionValue;

export const readVisitDay = optionValue =>
    optionValue === NULL_OPTION_VALUE ? null : Number(optionValue);
