import { PageHeader } from "../../Components/PageHeader.jsx";

export const ImportPage = () => <PageHeader title="Import" />;
