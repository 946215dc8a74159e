import { Screen } from "../../Components/Screen.jsx";

export const VisitScreen = () => <Screen title="Visit" hasBackButton />;
