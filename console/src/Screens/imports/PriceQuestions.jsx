import { SimpleGrid } from "@mantine/core";
import { PriceUnit } from "@sambang/domain/imports";
import { Card } from "../../Components/Card.jsx";
import { OptionSelect } from "../../Components/OptionSelect.jsx";
import { PriceListQuestion } from "./PriceListQuestion.jsx";

const UNIT_OPTIONS = [
    { value: PriceUnit.BASE, label: "One base unit, such as a piece" },
    { value: PriceUnit.LARGE, label: "One large unit, such as a carton" },
];
const UNIT_COLUMN_OPTION = { value: PriceUnit.COLUMN, label: "The unit named in its row" };

const TAX_OPTIONS = [
    { value: "false", label: "No, tax is added on top" },
    { value: "true", label: "Yes, tax (PPN) is included" },
];

export const PriceQuestions = ({ preview, options, onChange }) => {
    const { table, questions } = preview;
    const getAnswer = name => String(options[name] ?? table[name] ?? "");
    return (
        <Card title="Prices">
            <SimpleGrid cols={{ base: 1, sm: 3 }} spacing={10}>
                {!("price_list" in table.mapping) && (
                    <PriceListQuestion
                        label="Which price list are they for?"
                        preview={preview}
                        options={options}
                        onChange={onChange}
                    />
                )}
                <OptionSelect
                    label="What is each price for?"
                    placeholder="Choose"
                    data={
                        "unit" in table.mapping
                            ? [...UNIT_OPTIONS, UNIT_COLUMN_OPTION]
                            : UNIT_OPTIONS
                    }
                    value={getAnswer("price_unit")}
                    error={questions.price_unit}
                    onChange={price_unit => onChange({ price_unit })}
                />
                <OptionSelect
                    label="Do the prices include tax?"
                    placeholder="Choose"
                    data={TAX_OPTIONS}
                    value={getAnswer("includes_tax")}
                    error={questions.includes_tax}
                    onChange={includes_tax => onChange({ includes_tax })}
                />
            </SimpleGrid>
        </Card>
    );
};
