// The entry point of the offline page, in a WebView, an iframe or headless Chromium.
import { renderJobs } from "./render/jobs.js";
import { scoringJobs } from "./scoring/jobs.js";
import { selfTestJobs } from "./selfTest/jobs.js";
import { serveJobs } from "./serve.js";

const receive = serveJobs({
  jobs: { ...scoringJobs, ...renderJobs, ...selfTestJobs },
  send(text) {
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
    else window.parent.postMessage(text, "*");
  },
  // Lockdown Mode takes away WebCodecs and WebAssembly; so does a page that is not secure.
  features: {
    secure: window.isSecureContext,
    codecs: "VideoEncoder" in window && "VideoDecoder" in window,
    wasm: "WebAssembly" in window,
    engine: navigator.userAgent,
  },
});

function onMessage({ source, data }) {
  if (source === null || source === window.parent) receive(data);
}

// Messages arrive on the window on iOS and in a browser, and on the document on Android.
window.addEventListener("message", onMessage);
document.addEventListener("message", onMessage);
