import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google host. Only the link matters here: our own requests tell whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkLink = {
  // isConnected is null while unknown, which is no reason to look offline.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
