import { PageHeader } from "../../Components/PageHeader.jsx";

export const NewsListPage = () => <PageHeader title="News" />;
