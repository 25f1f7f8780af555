export const links = {
  destination: () => ({ url: location.origin + location.pathname, handleCodeInApp: true }),

  /** A link always loads the page anew. Its one-time code is taken out of the history. */
  watch(listener) {
    const { href, pathname, search } = location;
    if (search.includes("oobCode")) {
      history.replaceState(null, "", pathname);
      listener(href);
    }
    return () => {};
  },
};
