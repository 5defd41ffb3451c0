import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { logger } from '../services/logger';
import EmptyState from './EmptyState';

/** `children` fall back to an apology, with `escape` (an element) as a way out. */
export default class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    componentDidCatch(error) {
        logger.error(error);
    }

    render() {
        if (!this.state.hasFailed) return this.props.children;
        return (
            <EmptyState
                icon={CircleAlert}
                title="Something went wrong"
                message="Your tickets and bookings are safe."
                action="Try again"
                onAction={() => this.setState({ hasFailed: false })}
            >
                {this.props.escape}
            </EmptyState>
        );
    }
}
