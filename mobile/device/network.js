import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe would call a Google address, and only our server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the connection may have changed. Returns a function that stops it. */
export const watchNetwork = (onHint) => NetInfo.addEventListener(() => onHint());
