import { Box, Text } from "@mantine/core";
import { IMPORT_FIELD_LABELS, NO_COLUMN, NO_HEADER_ROW } from "@sambang/domain/imports";
import { Card } from "../../Components/Card.jsx";
import { OptionSelect } from "../../Components/OptionSelect.jsx";
import classes from "./ImportPage.module.css";

const renderOption = ({ option, checked }) => (
    <Box miw={0}>
        <Text size="sm" fw={checked ? 600 : 400} truncate>
            {option.label}
        </Text>
        <Text size="xs" opacity={0.8} truncate>
            {option.sample}
        </Text>
    </Box>
);

const buildHeaderRowOptions = table => [
    { value: String(NO_HEADER_ROW), label: "No headers", sample: "The first row is data" },
    ...table.first_rows.map(({ row, text }) => ({
        value: String(row),
        label: `Headers in row ${row}`,
        sample: text,
    })),
];

const buildColumnOptions = table => [
    { value: NO_COLUMN, label: "Not used" },
    ...table.columns.map(({ header, sample }, index) => ({
        value: String(index),
        label: header,
        sample,
    })),
];

export const ColumnMapping = ({ resource, preview, options, onChange, onLayoutChange }) => {
    const { table, questions } = preview;

    const renderColumnSelect = ([field, label]) => {
        const optionName = `column_${field}`;
        const defaultValue = table.mapping[field] ?? (questions[optionName] ? "" : NO_COLUMN);
        const value = String(options[optionName] ?? defaultValue);
        return (
            <OptionSelect
                key={field}
                label={label}
                placeholder="Choose"
                data={buildColumnOptions(table)}
                value={value}
                error={questions[optionName]}
                classNames={{ input: classes.columnInput }}
                data-unused={value === NO_COLUMN || undefined}
                rightSectionWidth={28}
                comboboxProps={{ width: 260, position: "bottom-start", shadow: "md" }}
                renderOption={renderOption}
                onChange={columnIndex => onChange({ [optionName]: columnIndex })}
            />
        );
    };

    return (
        <Card
            title="Columns"
            pt="sm"
            aside={
                <OptionSelect
                    aria-label="Header row"
                    variant="unstyled"
                    size="xs"
                    w={160}
                    classNames={{ input: classes.headerRowInput }}
                    data={buildHeaderRowOptions(table)}
                    value={String(options.header_row ?? table.header_row)}
                    comboboxProps={{ width: 320, position: "bottom-end", shadow: "md" }}
                    renderOption={renderOption}
                    onChange={header_row => onLayoutChange({ header_row })}
                />
            }
        >
            <div className={classes.columnGrid}>
                {Object.entries(IMPORT_FIELD_LABELS[resource]).map(renderColumnSelect)}
            </div>
        </Card>
    );
};
