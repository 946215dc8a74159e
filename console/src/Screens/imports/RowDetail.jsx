import { Text } from "@mantine/core";
import { IMPORT_FIELD_LABELS, RowResult } from "@sambang/domain/imports";
import { describeConversion, formatFieldValue, summarizeRecord } from "./formatImportValues.js";

const renderNotices = (notices, color) =>
    notices.map(({ column, message }, index) => (
        <Text key={index} inherit c={color}>
            {column ? `${column}: ${message}` : message}
        </Text>
    ));

export const RowDetail = ({ resource, row }) => {
    const { result, record, changes, conversion, errors, warnings } = row;

    const renderChange = ({ field, from, to }) => (
        <Text key={field} inherit>
            {field === "unit_price" ? record.price_list : IMPORT_FIELD_LABELS[resource][field]}:{" "}
            {formatFieldValue(field, from)} →{" "}
            <Text span inherit fw={600}>
                {formatFieldValue(field, to)}
            </Text>
        </Text>
    );

    return (
        <>
            {renderNotices(errors, "red")}
            {result === RowResult.UPDATED
                ? changes.map(renderChange)
                : record && summarizeRecord(resource, record)}
            {conversion && (
                <Text size="xs" c="dimmed">
                    {describeConversion(conversion, record.unit_price)}
                </Text>
            )}
            {renderNotices(warnings, "orange")}
        </>
    );
};
