import { PageHeader } from "../../Components/PageHeader.jsx";

export const OrderListPage = () => <PageHeader title="Orders" />;
