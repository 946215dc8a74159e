import { useFormik } from "formik";
import { formatActionError } from "../../Formats/failures.js";
import { useAccount } from "../../Hooks/useAccount.js";
import { RuleError } from "../../Stores/RuleError.js";

/** The Visit form. Each keystroke is written to storage, so a killed app loses nothing. */
export const useVisitNote = visit => {
    const { visitStore } = useAccount();
    const { values, errors, setFieldValue, setFieldError } = useFormik({
        initialValues: { note: visit.note ?? "" },
        // `visitStore.saveNote` validates the note.
        validateOnChange: false,
    });

    /** Resolves to whether `note` is in storage. */
    const saveNote = async note => {
        try {
            await visitStore.saveNote(visit.id, note);
            setFieldError("note", undefined);
            return true;
        } catch (error) {
            setFieldError("note", formatActionError(error));
            return false;
        }
    };

    return {
        text: values.note,
        error: errors.note,
        changeText: note => {
            setFieldValue("note", note);
            saveNote(note);
        },
        saveText: () => saveNote(values.note),
        /** Rejects when the note still cannot be saved. */
        retryFailedSave: async () => {
            if (errors.note && !(await saveNote(values.note))) {
                throw new RuleError(errors.note);
            }
        },
    };
};
