import packageManifest from "@sambang/mobile/package.json";
import { App } from "@sambang/mobile/src/App.jsx";
import { createServices } from "@sambang/mobile/src/createServices.js";
import { appState } from "@sambang/mobile/src/Device/appState.js";
import { systemClock } from "@sambang/mobile/src/Device/systemClock.js";
import { createRoot } from "react-dom/client";
import { createPhoneDependencies } from "../standIns/phoneDependencies.js";
import { API_PATH } from "./apiPath.js";
import { BrowserDatePicker } from "./BrowserDatePicker.jsx";
import { BrowserGradient } from "./BrowserGradient.jsx";
import { indexedDbStorage } from "./indexedDbStorage.js";
import { setFontScale } from "./setFontScale.js";

const LARGE_FONT_SCALE = 1.3;

const dependencies = createPhoneDependencies(location.origin + API_PATH, {
    storage: indexedDbStorage,
    appState,
    clock: systemClock,
    appVersion: packageManifest.version,
});

// The frame passes its switches in the URL fragment, which changes without a reload.
const applyDeviceSettings = () => {
    const settings = new URLSearchParams(location.hash.slice(1));
    dependencies.networkStatus.setConnected(!settings.has("airplaneMode"));
    setFontScale(settings.has("largeText") ? LARGE_FONT_SCALE : 1);
};

applyDeviceSettings();
addEventListener("hashchange", applyDeviceSettings);

createRoot(document.getElementById("root")).render(
    <App
        services={createServices(dependencies)}
        nativeViews={{ DatePicker: BrowserDatePicker, Gradient: BrowserGradient }}
    />,
);
