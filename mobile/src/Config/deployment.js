import { Platform } from "react-native";

// Set the server address and the App Store link before building a release. The address has no
// default, because Activation sends PINs to it.
const RELEASE_SERVER_URL = null;
const APP_STORE_URL = "https://apps.apple.com/app/sambang";
const PLAY_STORE_URL = "https://play.google.com/store/apps/details?id=com.sambang.sales";

// Android reaches the development machine's port through `adb reverse`.
const DEBUG_SERVER_URL = "http://localhost:3000";

export const SERVER_URL = __DEV__ ? DEBUG_SERVER_URL : RELEASE_SERVER_URL;

export const STORE_URL = Platform.OS === "ios" ? APP_STORE_URL : PLAY_STORE_URL;
