import { hide as hideSplash } from "expo-splash-screen";
import { Component } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { reportCrash } from "../stores/session.js";
import ActionButton from "./ActionButton.js";
import EmptyState from "./EmptyState.js";

/** It needs no provider, as the one that failed may be any of them. */
function Apology({ onRetry }) {
  const { t } = useTranslation();
  const { page } = usePalette();
  return (
    <View role="alert" style={[styles.apology, { backgroundColor: page }]}>
      <EmptyState icon="bandage-outline" title={t("crash.title")} hint={t("crash.hint")}>
        <ActionButton label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** Reports a view that fails to draw, and offers to draw its children anew. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    hideSplash();
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Apology onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

const styles = StyleSheet.create({
  apology: { flex: 1, justifyContent: "center" },
});
