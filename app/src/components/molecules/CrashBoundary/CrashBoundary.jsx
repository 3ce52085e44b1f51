import { StatusBar } from "expo-status-bar";
import { Component } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { GatewaysContext } from "../../../gateways/context";
import { useI18n } from "../../../hooks";
import EmptyState from "../EmptyState/EmptyState";

const CrashNotice = ({ onRetry }) => {
  const { t } = useI18n();
  return (
    <SafeAreaView>
      <StatusBar style="dark" />
      <EmptyState
        icon="bandage-outline"
        tone="warning"
        title={t("common.crashed")}
        message={t("common.crashedHint")}
        action={{ title: t("common.retry"), onPress: onRetry }}
      />
    </SafeAreaView>
  );
};

/** Reports a crash in its children, and shows `fallback` or else an offer to try again. */
class CrashBoundary extends Component {
  static contextType = GatewaysContext;
  static getDerivedStateFromError = () => ({ crashed: true });

  state = { crashed: false };

  componentDidCatch(error) {
    this.context.crashReports.record(error);
    // After a crash in the first screen, nothing else would hide the launch screen that covers the notice.
    this.context.splash.hide();
  }

  render() {
    const { children, fallback = <CrashNotice onRetry={() => this.setState({ crashed: false })} /> } = this.props;
    return this.state.crashed ? fallback : children;
  }
}

export default CrashBoundary;
