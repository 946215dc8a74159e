import { OptionSelect } from "./OptionSelect.jsx";

const INDONESIAN_ZONE_LABELS = {
    "Asia/Jakarta": "Asia/Jakarta (WIB)",
    "Asia/Makassar": "Asia/Makassar (WITA)",
    "Asia/Jayapura": "Asia/Jayapura (WIT)",
};

export const TimeZoneSelect = ({ value, ...selectProps }) => {
    // The browser lists one name for each zone, and `value` can be another of its names.
    const timeZones = new Set([
        ...Object.keys(INDONESIAN_ZONE_LABELS),
        ...Intl.supportedValuesOf("timeZone"),
        "UTC",
        value,
    ]);
    const options = [...timeZones].map(timeZone => ({
        value: timeZone,
        label: INDONESIAN_ZONE_LABELS[timeZone] ?? timeZone.replaceAll("_", " "),
    }));
    return <OptionSelect searchable data={options} value={value} {...selectProps} />;
};
