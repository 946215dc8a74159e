import { useNavigation } from "@react-navigation/native";
import { Card } from "../../Components/Card.jsx";
import { ListItem } from "../../Components/ListItem.jsx";
import { useRecentNews } from "../news/useRecentNews.js";

export const LatestNewsCard = () => {
    const navigation = useNavigation();
    const [latestItem] = useRecentNews();
    const openNews = () => navigation.navigate("NewsDetail", { newsId: latestItem.id });

    return (
        <Card onPress={latestItem && openNews}>
            <ListItem
                icon="newspaper-variant-outline"
                overline="Latest news"
                title={latestItem?.title ?? "No news today"}
                hasChevron={Boolean(latestItem)}
            />
        </Card>
    );
};
