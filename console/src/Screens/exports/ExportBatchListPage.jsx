import { PageHeader } from "../../Components/PageHeader.jsx";

export const ExportBatchListPage = () => <PageHeader title="Exports" />;
