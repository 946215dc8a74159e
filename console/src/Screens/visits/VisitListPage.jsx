import { PageHeader } from "../../Components/PageHeader.jsx";

export const VisitListPage = () => <PageHeader title="Visits" />;
