import { screen } from "@testing-library/react-native";

const getRowIndex = element => element.props.index ?? getRowIndex(element.parent);

/** Returns the texts that match `pattern`, top row first. FlashList recycles rows out of tree order. */
export const listRowTexts = pattern =>
    screen
        .queryAllByText(pattern)
        .sort((first, second) => getRowIndex(first) - getRowIndex(second))
        .map(text => text.props.children);
