export const LANGUAGES = ['ko', 'en'];

/** Each in its own language, so that it can be found by someone who cannot read the other. */
export const LANGUAGE_OPTIONS = [
	{ value: 'ko', label: '한국어' },
	{ value: 'en', label: 'English' },
];
