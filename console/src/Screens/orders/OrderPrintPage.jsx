import { PageHeader } from "../../Components/PageHeader.jsx";

export const OrderPrintPage = () => <PageHeader title="Print" />;
