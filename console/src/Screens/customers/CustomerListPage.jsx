import { PageHeader } from "../../Components/PageHeader.jsx";

export const CustomerListPage = () => <PageHeader title="Customers" />;
