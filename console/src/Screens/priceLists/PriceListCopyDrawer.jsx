import { Group, Paper, Stack, Text, Title } from "@mantine/core";
import { formatMoney, formatNumber } from "@sambang/domain/formats";
import { priceListCopySchema } from "@sambang/domain/schemas/priceList";
import { adjustPrice } from "@sambang/domain/totals";
import { validateInput } from "@sambang/domain/validation";
import { useNavigate } from "react-router";
import { api } from "../../Api/client.js";
import { useApiQuery } from "../../Api/queries.js";
import { readDecimal } from "../../Components/forms/fieldValues.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { PercentField } from "../../Components/forms/PercentField.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { MutedText } from "../../Components/MutedText.jsx";

const SAMPLE_PARAMS = { active: true, has_price: true, page_size: 3 };
const changePctField = priceListCopySchema.extract("change_pct");

const buildInput = values => ({ ...values, change_pct: readDecimal(values.change_pct) ?? 0 });

const PriceSamples = ({ items, change_pct }) => {
    if (items.length === 0 || validateInput(changePctField, change_pct).fields) {
        return null;
    }
    return (
        <Paper component={Stack} gap="xs" p="md" bg="gray.0" display="flex">
            <Title order={3}>For example</Title>
            {items.map(({ product_id, name, unit_price }) => (
                <Group key={product_id} justify="space-between" align="baseline" wrap="nowrap">
                    <Text size="sm">{name}</Text>
                    <Text size="sm" fw={600} flex="none">
                        <MutedText fw={400}>{formatNumber(unit_price)} →</MutedText>{" "}
                        {formatMoney(adjustPrice(unit_price, change_pct))}
                    </Text>
                </Group>
            ))}
        </Paper>
    );
};

export const PriceListCopyDrawer = ({ priceList, onClose }) => {
    const navigate = useNavigate();
    const sampleQuery = useApiQuery(`/price-lists/${priceList.id}/items`, SAMPLE_PARAMS);
    return (
        <FormDrawer
            title={`Copy ${priceList.name}`}
            submitLabel="Create copy"
            schema={priceListCopySchema}
            initialValues={{ name: "", change_pct: "" }}
            buildInput={buildInput}
            onSubmit={input => api.post(`/price-lists/${priceList.id}/copy`, input)}
            successMessage="Price list copied"
            onSaved={copy => navigate(`/price-lists/${copy.id}`)}
            onClose={onClose}
        >
            {({ values }) => (
                <>
                    <TextField name="name" label="Name of the copy" data-autofocus />
                    {/* The decimal keypad of iOS has no minus sign. */}
                    <PercentField
                        name="change_pct"
                        label="Price change (optional)"
                        inputMode="text"
                        description="5 raises every price by 5%, and -5 lowers it. Prices are rounded to whole rupiah."
                    />
                    <PriceSamples
                        items={sampleQuery.data?.rows ?? []}
                        change_pct={buildInput(values).change_pct}
                    />
                </>
            )}
        </FormDrawer>
    );
};
