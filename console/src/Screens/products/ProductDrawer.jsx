import { Autocomplete, SimpleGrid } from "@mantine/core";
import { discountPctField } from "@sambang/domain/schemas/fields";
import {
    PRODUCT_DEFAULTS,
    productCreateSchema,
    productFields,
} from "@sambang/domain/schemas/product";
import Big from "big.js";
import Joi from "joi";
import { saveRecord } from "../../Api/saveRecord.js";
import { readAmount, readDecimal, readOptionalText } from "../../Components/forms/fieldValues.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { PercentField } from "../../Components/forms/PercentField.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { ValueField } from "../../Components/forms/ValueField.jsx";
import { useCategories } from "./useCategories.js";

const NEW_PRODUCT = { ...PRODUCT_DEFAULTS, sku: "", name: "", base_unit: "" };

// The form takes `tax_rate` as a percentage. Phones ignore `units_per_large` without `large_unit`.
const formSchema = productCreateSchema.keys({
    tax_rate: discountPctField.label("Tax rate"),
    large_unit: productFields.large_unit.when("units_per_large", {
        is: Joi.number().greater(1),
        then: Joi.any().empty(null).required(),
    }),
});

const buildInitialValues = product => ({
    sku: product.sku,
    name: product.name,
    category: product.category,
    base_unit: product.base_unit,
    large_unit: product.large_unit ?? "",
    units_per_large: product.large_unit ? String(product.units_per_large) : "",
    tax_rate: new Big(product.tax_rate).times(100).toString(),
});

const buildInput = values => {
    const large_unit = readOptionalText(values.large_unit);
    return {
        ...values,
        large_unit,
        units_per_large: readAmount(values.units_per_large) ?? (large_unit ? null : 1),
        tax_rate: readDecimal(values.tax_rate),
    };
};

export const ProductDrawer = ({ product = NEW_PRODUCT, onClose }) => {
    const categories = useCategories();
    const saveProduct = input =>
        saveRecord("/products", product, {
            ...input,
            tax_rate: new Big(input.tax_rate).div(100).toNumber(),
        });

    return (
        <FormDrawer
            title={product.id ? "Edit product" : "Add product"}
            schema={formSchema}
            initialValues={buildInitialValues(product)}
            buildInput={buildInput}
            onSubmit={saveProduct}
            successMessage="Product saved"
            onClose={onClose}
        >
            <TextField
                name="sku"
                label="SKU"
                description="The code in your accounting software. It appears in order exports."
                data-autofocus
            />
            <TextField name="name" label="Name" />
            <ValueField
                component={Autocomplete}
                name="category"
                label="Category (optional)"
                data={categories}
                openOnFocus={false}
            />
            <TextField
                name="base_unit"
                label="Base unit"
                description="The smallest unit you sell, such as pcs or btl. Prices are per base unit."
            />
            <SimpleGrid cols={2} spacing="sm">
                <TextField
                    name="large_unit"
                    label="Large unit (optional)"
                    description="Such as ctn or box."
                />
                <TextField
                    name="units_per_large"
                    label="Units per large"
                    inputMode="numeric"
                    description="Base units in one."
                />
            </SimpleGrid>
            <PercentField name="tax_rate" label="Tax rate" />
        </FormDrawer>
    );
};
