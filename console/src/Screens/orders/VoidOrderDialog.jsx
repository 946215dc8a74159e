import { Button, Group, Stack, Text } from "@mantine/core";
import { orderVoidSchema } from "@sambang/domain/schemas/orderVoid";
import { api } from "../../Api/client.js";
import { Dialog } from "../../Components/Dialog.jsx";
import { FormError } from "../../Components/forms/FormError.jsx";
import { SubmitButton } from "../../Components/forms/SubmitButton.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { ValidatedForm } from "../../Components/forms/ValidatedForm.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { useDates } from "../../Hooks/useDates.js";

export const VoidOrderDialog = ({ order, onClose }) => {
    const { formatDateTime } = useDates();
    return (
        <Dialog
            title={`Void ${order.order_reference}?`}
            size={480}
            closeOnClickOutside={false}
            onClose={onClose}
        >
            <Text>
                It leaves your totals and every later download, and stays on record under Voided.
                This cannot be undone.
            </Text>
            {order.exported_at && (
                <Notice tone="warning" title="This order was already exported">
                    It is in the export of {formatDateTime(order.exported_at)}. Cancel it in your
                    accounting software too.
                </Notice>
            )}
            <ValidatedForm
                schema={orderVoidSchema}
                initialValues={{ reason: "" }}
                onSubmit={input => api.post(`/orders/${order.id}/void`, input)}
                successMessage="Order voided"
                onSaved={onClose}
            >
                <Stack>
                    <TextField
                        name="reason"
                        label="Reason"
                        description={`${order.salesperson_name} sees this on the phone.`}
                        data-autofocus
                    />
                    <FormError />
                    <Group justify="flex-end" gap={10} mt="xs">
                        <Button variant="subtle" onClick={onClose}>
                            Keep order
                        </Button>
                        <SubmitButton color="red">Void order</SubmitButton>
                    </Group>
                </Stack>
            </ValidatedForm>
        </Dialog>
    );
};
