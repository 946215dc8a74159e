import { PageHeader } from "../../Components/PageHeader.jsx";

export const PriceListDetailPage = () => <PageHeader title="Prices" />;
