/**
 * The address that the page believes it has. Nothing is fetched from it, but WebCodecs exists only
 * in a secure context, which `about:blank` and `data:` pages are not.
 */
export const PAGE_URL = "https://localhost/";
