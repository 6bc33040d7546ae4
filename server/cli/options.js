import { Option } from 'commander';
import { LANGUAGES } from '../../domain/languages.js';

export const languageOption = () =>
	new Option('--language <code>', "the report's language").choices(LANGUAGES).default('en');
