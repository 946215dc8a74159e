import { PageHeader } from "../../Components/PageHeader.jsx";

export const OrderDetailPage = () => <PageHeader title="Order" />;
