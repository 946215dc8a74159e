import { PageHeader } from "../../Components/PageHeader.jsx";

export const PriceListIndexPage = () => <PageHeader title="Price lists" />;
