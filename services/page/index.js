// The page on a phone: one hidden WebView at the app's root, mounted only while it is needed.
import { useEffect } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { create } from "zustand";
import { pageHtml } from "../../video/page/built.js";
import { createPageLink } from "./link.js";
import { PAGE_URL } from "./url.js";

const SOURCE = { html: pageHtml, baseUrl: PAGE_URL };

/** The library opens any URL outside this list in the browser, without asking us. */
const EVERY_ORIGIN = ["*"];

/** The content security policy stops requests, but not navigation. */
const isThePage = ({ url }) => url === PAGE_URL;

const useMounted = create(() => ({ view: null }));
let lastKey = 0;

export const page = createPageLink({
  isPaused: () => ["background", "inactive"].includes(AppState.currentState),
  open({ onMessage, onGone }) {
    let webView = null;
    // A new key each time, since a view whose process is gone cannot be used again.
    const view = { key: ++lastKey, attach: (handle) => void (webView = handle), onMessage, onGone };
    useMounted.setState({ view });
    return {
      send: (text) => webView?.postMessage(text),
      close: () => useMounted.setState((state) => (state.view === view ? { view: null } : state)),
    };
  },
});

export function PageHost() {
  const view = useMounted((state) => state.view);
  // A page that went with its host would never answer.
  useEffect(() => () => void page.close(), []);
  if (!view) return null;
  const { key, attach, onMessage, onGone } = view;
  return (
    <View style={styles.speck} aria-hidden collapsable={false}>
      <WebView
        key={key}
        ref={attach}
        source={SOURCE}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={isThePage}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onContentProcessDidTerminate={onGone}
        onRenderProcessGone={onGone}
        onError={onGone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The OS stops a view that has no size or is not displayed.
  speck: {
    position: "absolute",
    top: 0,
    start: 0,
    width: 1,
    height: 1,
    opacity: 0.01,
    pointerEvents: "none",
  },
});
