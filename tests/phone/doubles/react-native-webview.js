// Puts a stand-in for react-native-webview's Objective-C and Java under its own JavaScript. Pages
// really run, in Chromium. Import this before anything that imports the library.
import { fork } from "node:child_process";
import { once } from "node:events";
import { Component } from "react";
import { Platform, View } from "react-native";

const isIos = Platform.OS === "ios";
const decisions = new Map();
let androidMessaging;
let child = null;
let lastId = 0;

function command(message) {
  child ??= fork("tests/support/webEngine.js", { execArgv: [] }).on("message", (told) => {
    const view = webEngine.views.find(({ id }) => id === told.id);
    if (told.event === "gone") view?.kill();
    else view?.deliver(told.data);
  });
  child.send(message);
}

/** `views` are those mounted. Pages that load later go without the globals named in `lacks`. */
export const webEngine = {
  views: [],
  lacks: [],

  /** Call it in `afterAll`. */
  async stop() {
    if (!child) return;
    const exit = once(child, "exit");
    child.disconnect();
    child = null;
    await exit;
  },
};

const eventOf = (nativeEvent) => ({ nativeEvent, persist() {}, isDefaultPrevented: () => false });

class NativeWebView extends Component {
  id = ++lastId;
  /** As when the system stops its process without ending it. */
  isFrozen = false;

  componentDidMount() {
    const { html, baseUrl = "about:blank" } = this.props.newSource;
    webEngine.views.push(this);
    // iOS asks before the first load too.
    if (isIos && !this.mayGoTo(baseUrl)) return;
    command({ id: this.id, verb: "load", html, baseUrl, lacks: webEngine.lacks });
  }

  componentWillUnmount() {
    webEngine.views = webEngine.views.filter((view) => view !== this);
    if (child) command({ id: this.id, verb: "close" });
  }

  /** Android goes round React's events, through a module that every view's listener shares. */
  tell(name, nativeEvent) {
    const { messagingModuleName } = this.props;
    if (isIos) this.props[name](eventOf(nativeEvent));
    else androidMessaging[name]({ nativeEvent, messagingModuleName });
  }

  mayGoTo(url) {
    const lockIdentifier = decisions.size + 1;
    this.tell("onShouldStartLoadWithRequest", { url, lockIdentifier });
    // Unanswered, Android goes ahead.
    return decisions.get(lockIdentifier) ?? !isIos;
  }

  deliver(data) {
    if (this.props.messagingEnabled && !this.isFrozen) this.tell("onMessage", { data });
  }

  postMessage(data) {
    const event = `new MessageEvent('message', ${JSON.stringify({ data })})`;
    const script = `${isIos ? "window" : "document"}.dispatchEvent(${event});`;
    if (!this.isFrozen) command({ id: this.id, verb: "evaluate", script });
  }

  /** The system ends the page's process. The view stays, and is of no more use. */
  kill() {
    this.isFrozen = true;
    if (isIos) this.props.onContentProcessDidTerminate(eventOf({}));
    else this.props.onRenderProcessGone(eventOf({ didCrash: false }));
  }

  render() {
    return <View testID="web-view" />;
  }
}

jest.doMock("../../../node_modules/react-native/Libraries/Core/registerCallableModule", () => ({
  __esModule: true,
  default(name, module) {
    if (name === "RNCWebViewMessagingModule") androidMessaging = module;
  },
}));
jest.doMock("../../../node_modules/react-native-webview/src/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier: (shouldStart, lock) => decisions.set(lock, shouldStart),
}));
jest.doMock("../../../node_modules/react-native-webview/src/RNCWebViewNativeComponent", () => ({
  __esModule: true,
  default: NativeWebView,
  Commands: { postMessage: (view, data) => view.postMessage(data) },
}));
// The entry that Metro takes.
jest.doMock("react-native-webview", () => jest.requireActual("react-native-webview/src/index"));
