import { Screen } from "../../Components/Screen.jsx";

export const OrdersScreen = () => <Screen title="Orders" hasAd />;
