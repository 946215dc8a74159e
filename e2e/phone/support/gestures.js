import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Modal, RefreshControl } from "react-native";

/** Waits for an enabled control, and taps it. `name` is a string or a regular expression. */
export const tapControl = async (role, name) =>
    userEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const tapButton = name => tapControl("button", name);

// A tab's name continues with its badge, as in "News, 2 unread".
export const openTab = name => tapControl("tab", new RegExp(`^${name}`));

/** Replaces the text of the input with the accessibility label `label`. */
export const fillField = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label), text);

/** Pulls down the list of the screen that was opened last. */
export const pullDownList = () =>
    act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

/** Android sends its Back button to an open Modal as `onRequestClose`. */
export const pressBackInSheet = () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
