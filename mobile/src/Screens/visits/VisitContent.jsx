import { MAX_NOTE_LENGTH } from "@sambang/domain/limits";
import { useRef } from "react";
import { ScrollContent } from "../../Components/ScrollContent.jsx";
import { SectionTitle } from "../../Components/SectionTitle.jsx";
import { Text } from "../../Components/Text.jsx";
import { TextField } from "../../Components/TextField.jsx";

/** Scrolls `children` and, below them, the field for `note`, which is a result of useVisitNote. */
export const VisitContent = ({ note, children }) => {
    const scrollRef = useRef(null);
    const inputRef = useRef(null);

    // The keyboard shrinks the scroll view, and iOS does not follow a focused multiline input.
    const revealFocusedNote = () => {
        if (inputRef.current?.isFocused()) {
            scrollRef.current.scrollToEnd();
        }
    };

    return (
        <ScrollContent
            ref={scrollRef}
            onLayout={revealFocusedNote}
            onContentSizeChange={revealFocusedNote}
        >
            {children}
            <SectionTitle title="Note (optional)">
                {note.text !== "" && (
                    <Text variant="caption" color="secondary">
                        {note.text.length} / {MAX_NOTE_LENGTH}
                    </Text>
                )}
            </SectionTitle>
            <TextField
                ref={inputRef}
                accessibilityLabel="Note"
                placeholder="Anything the office should know"
                multiline
                maxLength={MAX_NOTE_LENGTH}
                value={note.text}
                error={note.error}
                onChangeText={note.changeText}
            />
        </ScrollContent>
    );
};
