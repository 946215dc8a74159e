import { Progress, Text } from "@mantine/core";
import { Card } from "../../Components/Card.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { useSession } from "../../Hooks/useSession.js";
import { ActivationGuide } from "./ActivationGuide.jsx";
import classes from "./SetupChecklist.module.css";
import { SetupStep } from "./SetupStep.jsx";

export const SetupChecklist = ({ steps, nextStep, doneCount }) => {
    const { distributor } = useSession();
    return (
        <>
            <PageHeader
                title="Welcome to Sambang"
                subtitle={`Get ${distributor.name} ready for its first order.`}
            />
            <div className={classes.layout}>
                <Card
                    title="Set up your company"
                    aside={
                        <Text size="xs" c="dimmed">
                            {doneCount} of {steps.length} steps done
                        </Text>
                    }
                >
                    <Progress value={(100 * doneCount) / steps.length} size={6} aria-hidden />
                    <ol className={classes.steps} aria-label="Setup steps">
                        {steps.map((step, index) => (
                            <SetupStep
                                key={step.key}
                                step={step}
                                number={index + 1}
                                isNext={step.key === nextStep.key}
                            />
                        ))}
                    </ol>
                </Card>
                <ActivationGuide distributorCode={distributor.code} />
            </div>
        </>
    );
};
