import { PageHeader } from "../../Components/PageHeader.jsx";

export const SettingsPage = () => <PageHeader title="Settings" />;
