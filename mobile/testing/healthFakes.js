// A stand-in for the phone's location service. Tests set what it answers with `mockResolvedValue`.
jest.mock('expo-location', () => ({
	Accuracy: { Balanced: 3 },
	getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
	requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
	getLastKnownPositionAsync: jest.fn(async () => null),
	getCurrentPositionAsync: jest.fn(),
}));
