// A tone is a meaning. Class names are written out so that Tailwind finds them.
export const TONES = {
	default: { colour: 'foreground', text: 'text-foreground', fill: 'bg-foreground', soft: 'bg-border' },
	muted: { colour: 'muted', text: 'text-muted', fill: 'bg-muted', soft: 'bg-border' },
	link: { colour: 'link', text: 'text-link', fill: 'bg-link', soft: 'bg-link-soft' },
	danger: { colour: 'danger', text: 'text-danger', fill: 'bg-danger', soft: 'bg-danger-soft' },
	warning: { colour: 'warning', text: 'text-warning', fill: 'bg-warning', soft: 'bg-warning-soft' },
	success: { colour: 'success', text: 'text-success', fill: 'bg-success', soft: 'bg-success-soft' },
	onPrimary: { colour: 'onPrimary', text: 'text-on-primary', fill: 'bg-on-primary', soft: 'bg-primary' },
};

export const CONTRACT_STATUS_TONES = {
	active: 'success',
	lapsed: 'danger',
	paidUp: 'link',
	terminated: 'muted',
	pendingConfirmation: 'warning',
};

export const CLAIM_STATE_TONES = {
	draft: 'muted',
	submitted: 'link',
	reviewing: 'link',
	docsRequested: 'warning',
	approved: 'success',
	paid: 'success',
	rejected: 'danger',
};
