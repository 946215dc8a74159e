import { Component } from "react";
import { BlockingMessage } from "../Components/BlockingMessage.jsx";

/** Replaces a screen that throws while rendering, which would otherwise close the app. */
export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <BlockingMessage
                icon="alert-outline"
                title="Something went wrong"
                message="Your orders and drafts are saved on this phone. If this keeps happening, tell your office."
                actionLabel="Reopen Sambang"
                onAction={() => this.setState({ hasError: false })}
            />
        );
    }
}
