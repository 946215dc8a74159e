import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../Components/Button.jsx";
import { useAccount } from "../../Hooks/useAccount.js";
import { useOpenVisit } from "../../Hooks/useOpenVisit.js";
import { useToday } from "../../Hooks/useToday.js";
import { isOvernightVisit } from "../../Stores/visitStore.js";
import { EndVisitPrompt } from "./EndVisitPrompt.jsx";

/** Starts a visit to `customer`, or resumes today's. Any other open visit must be ended first. */
export const StartVisitButton = ({ customer, style }) => {
    const navigation = useNavigation();
    const { visitStore } = useAccount();
    const openVisit = useOpenVisit();
    const today = useToday();
    const [isPrompting, setIsPrompting] = useState(false);

    const startVisit = async () => {
        setIsPrompting(false);
        await visitStore.startVisit(customer);
        navigation.navigate("Visit");
    };

    if (openVisit?.customer_id === customer.id && !isOvernightVisit(openVisit, today)) {
        return (
            <Button
                label="Visit"
                icon="storefront-outline"
                onPress={() => navigation.navigate("Visit")}
                style={style}
            />
        );
    }
    return (
        <>
            <Button
                label="Start visit"
                icon="login-variant"
                onPress={openVisit ? () => setIsPrompting(true) : startVisit}
                style={style}
            />
            {isPrompting && openVisit && (
                <EndVisitPrompt
                    visit={openVisit}
                    title="End your open visit first?"
                    message={`Your visit to ${openVisit.customer_name} is still open. You can have one visit open at a time.`}
                    confirmLabel="End it and start"
                    onEnded={startVisit}
                    onClose={() => setIsPrompting(false)}
                />
            )}
        </>
    );
};
