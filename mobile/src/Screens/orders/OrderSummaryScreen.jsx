import { Screen } from "../../Components/Screen.jsx";

export const OrderSummaryScreen = () => <Screen title="Order summary" hasBackButton />;
