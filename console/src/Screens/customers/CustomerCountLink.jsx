import { Anchor } from "@mantine/core";
import { formatCount } from "@sambang/domain/formats";
import { Link } from "react-router";
import { MutedText } from "../../Components/MutedText.jsx";
import { buildActiveCustomerListPath } from "../../Routes/listPaths.js";

/** Links to the `count` active customers that match `filters`. */
export const CustomerCountLink = ({ count, filters }) =>
    count === 0 ? (
        <MutedText>None</MutedText>
    ) : (
        <Anchor component={Link} to={buildActiveCustomerListPath(filters)} fw={400}>
            {formatCount(count, "customer")}
        </Anchor>
    );
