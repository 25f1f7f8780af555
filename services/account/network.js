import NetInfo from "@react-native-community/netinfo";

// Left alone, NetInfo asks a Google address every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `isConnected` is null while unknown, and then a request is worth trying.
const isUp = (state) => state.isConnected !== false;

export const network = {
  isOnline: async () => isUp(await NetInfo.fetch()),

  /** Calls `listener(isOnline)` with the present state, and again whenever it flips. */
  watch(listener) {
    let last;
    return NetInfo.addEventListener((state) => {
      if (isUp(state) === last) return;
      last = isUp(state);
      listener(last);
    });
  },
};
