import { Component } from 'react';
import { reportCrash } from '@/device/crashReports';

/** Keeps a fault in its children from taking the screen down. `fallback` is a function of `retry`. */
export class ErrorBoundary extends Component {
	state = { failed: false };

	static getDerivedStateFromError() {
		return { failed: true };
	}

	componentDidCatch(error) {
		reportCrash(error);
	}

	render() {
		return this.state.failed
			? this.props.fallback(() => this.setState({ failed: false }))
			: this.props.children;
	}
}
