const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');
const workletsResolver = require('react-native-worklets/jest/resolver');

module.exports = (request, options) => {
	// Node's build of axios makes real requests; the phone's needs the phone's XMLHttpRequest.
	const conditions = request === 'axios' ? ['require', 'node', 'default'] : options.conditions;
	const defaultResolver = (path, next) =>
		reactNativeResolver(path, { ...next, defaultResolver: options.defaultResolver });
	return workletsResolver(request, { ...options, conditions, defaultResolver });
};
