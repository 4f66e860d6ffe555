import { Component, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { noteError } from "@/lib/error-log";
import { Button } from "../basics/button";
import { Explanation } from "../basics/explanation";
import { Page } from "../basics/page";

interface Props {
  /** Left out in panel mode, where there is no way out. */
  onBack?: () => void;
  footer?: ReactNode;
  /** Shown in place of the usual page. */
  fallback?: ReactNode;
}

/** It says nothing of the error itself, because a panelist may be the one reading. */
function CrashPage({ onBack, footer, onRetry }: Props & { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Page title={t("app.name")} onBack={onBack ?? null} footer={footer}>
      <Explanation icon="alert-circle-outline" title={t("crash.title")} body={t("crash.body")}>
        <Button label={t("common.retry")} onPress={onRetry} />
      </Explanation>
    </Page>
  );
}

export class CrashGuard extends Component<PropsWithChildren<Props>, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    noteError("screen", error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      this.props.fallback ?? (
        <CrashPage {...this.props} onRetry={() => this.setState({ crashed: false })} />
      )
    );
  }
}
