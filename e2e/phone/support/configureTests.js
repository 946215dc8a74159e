import { configure } from "@testing-library/react-native";
import { closeApp } from "./testPhone.jsx";

configure({ asyncUtilTimeout: 60_000 });

// The app logs each failed action at this level, and several tests make one fail.
jest.spyOn(console, "debug").mockImplementation(() => {});

// Sync updates the screens in the background, as on a phone, so updates happen outside act().
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(closeApp);
