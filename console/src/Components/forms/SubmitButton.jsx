import { Button } from "@mantine/core";
import { useFormikContext } from "formik";

export const SubmitButton = props => (
    <Button type="submit" loading={useFormikContext().isSubmitting} {...props} />
);
