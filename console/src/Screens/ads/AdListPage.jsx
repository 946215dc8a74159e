import { PageHeader } from "../../Components/PageHeader.jsx";

export const AdListPage = () => <PageHeader title="Ads" />;
