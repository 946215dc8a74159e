import { Button } from "@mantine/core";
import { formatCount } from "@sambang/domain/formats";
import { useState } from "react";
import { DiscardDialog } from "../../Components/forms/DiscardDialog.jsx";
import { UnsavedChangesGuard } from "../../Components/forms/UnsavedChangesGuard.jsx";
import { StickyActionBar } from "../../Components/StickyActionBar.jsx";

export const PriceSaveBar = ({ editor }) => {
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    return (
        <>
            <StickyActionBar
                title={formatCount(editor.changeCount, "unsaved price")}
                hint="Phones get saved prices at their next sync."
                error={editor.saveError?.message}
            >
                <Button
                    variant="subtle"
                    disabled={editor.isSaving}
                    onClick={() => setIsConfirmingDiscard(true)}
                >
                    Discard
                </Button>
                <Button loading={editor.isSaving} onClick={editor.saveChanges}>
                    Save prices
                </Button>
            </StickyActionBar>
            <UnsavedChangesGuard />
            {isConfirmingDiscard && (
                <DiscardDialog
                    onDiscard={editor.discardChanges}
                    onClose={() => setIsConfirmingDiscard(false)}
                />
            )}
        </>
    );
};
