// Runs before Expo's set-up, which rewrites FormData for a phone's networking.
globalThis.NodeFormData = FormData;
globalThis.FormData = class {};
