import { Anchor } from "@mantine/core";
import { formatCount } from "@sambang/domain/formats";
import { Link } from "react-router";
import { AUTO_REFRESH, useApiQuery } from "../../Api/queries.js";
import { Notice } from "../../Components/Notice.jsx";

/** Warns of batches whose orders count as exported although nobody has received their file. */
export const MissedDownloadNotice = ({ onNavigate, ...noticeProps }) => {
    const { data } = useApiQuery(
        "/export-batches",
        { is_downloaded: false, page_size: 1 },
        AUTO_REFRESH,
    );
    if (!data?.total_count) {
        return null;
    }
    return (
        <Notice tone="warning" {...noticeProps}>
            {formatCount(data.total_count, "export has", "exports have")} not been downloaded. Those
            orders will not be in the next export.{" "}
            <Anchor
                component={Link}
                to="/orders/exports?is_downloaded=false"
                underline="always"
                onClick={onNavigate}
            >
                Download from Past exports
            </Anchor>
        </Notice>
    );
};
