import { Linking } from "react-native";
import { useAction } from "./useAction.js";

/** Returns a function that opens `url` in another app, or else shows `failureMessage`. */
export const useOpenLink = (url, failureMessage) => {
    const [openLink] = useAction(() => Linking.openURL(url), failureMessage);
    return openLink;
};
