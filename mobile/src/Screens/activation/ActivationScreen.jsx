import { activationFormSchema } from "@sambang/domain/schemas/activation";
import { validateInput } from "@sambang/domain/validation";
import { useFormik } from "formik";
import { useRef } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { BrandScreen } from "../../Components/BrandScreen.jsx";
import { Button } from "../../Components/Button.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { Text } from "../../Components/Text.jsx";
import { TextField } from "../../Components/TextField.jsx";
import { formatActionError } from "../../Formats/failures.js";
import { useAction } from "../../Hooks/useAction.js";
import { useIsKeyboardVisible } from "../../Hooks/useIsKeyboardVisible.js";
import { useServices } from "../../Hooks/useServices.js";
import { BrandCard } from "./BrandCard.jsx";
import { BrandMark } from "./BrandMark.jsx";
import { PinField } from "./PinField.jsx";
import { SignOutNotices } from "./SignOutNotices.jsx";

const CODE_INPUT_PROPS = {
    autoCapitalize: "characters",
    autoComplete: "off",
    autoCorrect: false,
    enterKeyHint: "next",
    submitBehavior: "submit",
};

export const ActivationScreen = () => {
    const { activatePhone, sessionStore } = useServices();
    const signOutCode = useStore(sessionStore, state => state.signOutCode);
    const isKeyboardVisible = useIsKeyboardVisible();
    const hasRoomForBrand = !isKeyboardVisible && !signOutCode;
    const salespersonCodeRef = useRef(null);
    const pinRef = useRef(null);

    const form = useFormik({
        initialValues: { distributor_code: "", salesperson_code: "", pin: "" },
        validate: values => validateInput(activationFormSchema, values).fields,
        onSubmit: (values, { setStatus }) =>
            activatePhone(values).catch(error => setStatus(formatActionError(error))),
    });

    const [submitForm, isSubmitting] = useAction(() => {
        Keyboard.dismiss();
        form.setStatus(undefined);
        return form.submitForm();
    });

    const getFieldProps = name => ({
        value: form.values[name],
        error: form.touched[name] && form.errors[name],
        onChangeText: form.handleChange(name),
    });

    return (
        <BrandScreen>
            {hasRoomForBrand && <BrandMark />}
            <BrandCard>
                <SignOutNotices signOutCode={signOutCode} />
                <TextField
                    label="Distributor code"
                    icon="domain"
                    onSubmitEditing={() => salespersonCodeRef.current.focus()}
                    {...CODE_INPUT_PROPS}
                    {...getFieldProps("distributor_code")}
                />
                <TextField
                    ref={salespersonCodeRef}
                    label="Salesperson code"
                    icon="account-outline"
                    onSubmitEditing={() => pinRef.current.focus()}
                    {...CODE_INPUT_PROPS}
                    {...getFieldProps("salesperson_code")}
                />
                <PinField
                    ref={pinRef}
                    label="Activation PIN"
                    onSubmitEditing={submitForm}
                    {...getFieldProps("pin")}
                />
                {form.status && <Notice tone="error" message={form.status} />}
                <Button label="Activate" isBusy={isSubmitting} onPress={submitForm} />
                <Text variant="caption" color="secondary" align="center">
                    Your office gives you these codes.
                </Text>
            </BrandCard>
        </BrandScreen>
    );
};
