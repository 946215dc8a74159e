import { Anchor } from "@mantine/core";
import { formatCount } from "@sambang/domain/formats";
import { Link } from "react-router";
import { MutedText } from "../../Components/MutedText.jsx";

/** Links to the `count` active customers that match `filters`. */
export const CustomerCountLink = ({ count, filters }) =>
    count === 0 ? (
        <MutedText>None</MutedText>
    ) : (
        <Anchor
            component={Link}
            to={`/customers?${new URLSearchParams({ ...filters, active: true })}`}
            fw={400}
        >
            {formatCount(count, "customer")}
        </Anchor>
    );
