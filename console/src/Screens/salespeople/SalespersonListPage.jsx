import { PageHeader } from "../../Components/PageHeader.jsx";

export const SalespersonListPage = () => <PageHeader title="Salespeople" />;
