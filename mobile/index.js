// uuid needs the crypto.getRandomValues that this import installs.
import "react-native-get-random-values";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { AppRegistry } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import LinearGradient from "react-native-linear-gradient";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { v4 as generateId } from "uuid";
import appManifest from "./app.json";
import packageManifest from "./package.json";
import { App } from "./src/App.jsx";
import { SERVER_URL } from "./src/Config/deployment.js";
import { createServices } from "./src/createServices.js";
import { appState } from "./src/Device/appState.js";
import { createNetworkStatus } from "./src/Device/networkStatus.js";
import { systemClock } from "./src/Device/systemClock.js";

const services = createServices({
    storage: createAsyncStorage("sambang"),
    networkStatus: createNetworkStatus(NetInfo),
    appState,
    clock: systemClock,
    generateId,
    serverUrl: SERVER_URL,
    appVersion: packageManifest.version,
});

const nativeViews = { DatePicker: DateTimePicker, Gradient: LinearGradient };

const Root = () => (
    <GestureHandlerRootView>
        <App services={services} nativeViews={nativeViews} initialMetrics={initialWindowMetrics} />
    </GestureHandlerRootView>
);

AppRegistry.registerComponent(appManifest.name, () => Root);
