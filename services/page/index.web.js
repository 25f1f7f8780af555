// The page in a browser: a sandboxed iframe, which runs in a process of its own.
import { pageHtml } from "../../video/page/built.js";
import { openFrame } from "./frame.web.js";
import { createPageLink } from "./link.js";

export const page = createPageLink({
  isPaused: () => document.hidden,
  open: ({ onMessage }) => openFrame(pageHtml, onMessage),
});

/** The iframe needs no place among the views. */
export const PageHost = () => null;
