import { Screen } from "../../Components/Screen.jsx";

export const OrderEntryScreen = () => <Screen title="New order" hasBackButton />;
