import { IconButton } from "./IconButton.jsx";
import { InputBox } from "./InputBox.jsx";

/** `label` is read by screen readers. Other props, `ref` included, go to the TextInput. */
export const SearchField = ({ label, value, onChangeText, ...inputProps }) => (
    <InputBox
        role="searchbox"
        aria-label={label}
        icon="magnify"
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
            value !== "" && (
                <IconButton icon="close" label="Clear search" onPress={() => onChangeText("")} />
            )
        }
        {...inputProps}
    />
);
