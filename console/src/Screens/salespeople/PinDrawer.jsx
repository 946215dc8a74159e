import { Button, Text } from "@mantine/core";
import { mdiRefresh } from "@mdi/js";
import { PIN_LENGTH } from "@sambang/domain/limits";
import { pinUpdateSchema } from "@sambang/domain/schemas/salesperson";
import { useState } from "react";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { generatePin, savePin } from "./pins.js";

export const PinDrawer = ({ salesperson, onPinSaved, onClose }) => {
    const [initialValues] = useState(() => ({ pin: generatePin() }));
    return (
        <FormDrawer
            title={`Set a PIN for ${salesperson.name}`}
            submitLabel="Set PIN"
            schema={pinUpdateSchema}
            initialValues={initialValues}
            onSubmit={({ pin }) => savePin(salesperson, pin)}
            onSaved={onPinSaved}
            onClose={onClose}
        >
            {({ resetForm }) => (
                <>
                    <Text>
                        The PIN activates the app on their phone. Keep this random one, or type{" "}
                        {PIN_LENGTH} digits of your own.
                    </Text>
                    <TextField
                        name="pin"
                        label="PIN"
                        inputMode="numeric"
                        onFocus={event => event.target.select()}
                        data-autofocus
                    />
                    <Button
                        variant="light"
                        mr="auto"
                        leftSection={<Icon path={mdiRefresh} />}
                        onClick={() => resetForm({ values: { pin: generatePin() } })}
                    >
                        Generate another
                    </Button>
                    {salesperson.has_pin && (
                        <Notice>
                            The old PIN stops working. A phone that is signed in stays signed in.
                        </Notice>
                    )}
                </>
            )}
        </FormDrawer>
    );
};
