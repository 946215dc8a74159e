import { PageHeader } from "../../Components/PageHeader.jsx";

export const DashboardPage = () => <PageHeader title="Dashboard" />;
