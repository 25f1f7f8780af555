/** Loads `html` in a hidden iframe that has no access to the app's origin or storage. */
export function openFrame(html, onMessage) {
  const frame = document.createElement("iframe");
  frame.sandbox = "allow-scripts";
  frame.srcdoc = html;
  frame.tabIndex = -1;
  frame.ariaHidden = "true";
  frame.style.cssText = "position:fixed;top:0;width:1px;height:1px;border:0;pointer-events:none";

  function listen({ source, data }) {
    if (source === frame.contentWindow) onMessage(data);
  }
  window.addEventListener("message", listen);
  document.body.append(frame);

  return {
    // A sandboxed frame has no origin to name.
    send: (text) => frame.contentWindow?.postMessage(text, "*"),
    close() {
      window.removeEventListener("message", listen);
      frame.remove();
    },
  };
}
