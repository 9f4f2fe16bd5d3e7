import { LinearGradient } from "expo-linear-gradient";
import { NavigationContext } from "expo-router/react-navigation";
import { type ReactNode, use, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HintedScrollView } from "@/components/ui/HintedScrollView";
import { TapGuard, useTapGuardRestart } from "@/components/ui/TapGuard";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

interface ScreenProps {
  /** Drawn across the whole window, behind the content column. */
  readonly backdrop?: ReactNode;
  readonly children: ReactNode;
}

interface ScreenBodyProps {
  /** Set when no footer or tab bar lies between the content and the home indicator. */
  readonly reachesBottomEdge?: boolean;
  /** Centers content that is shorter than the screen. */
  readonly isCentered?: boolean;
  readonly gap?: number;
  readonly children: ReactNode;
}

/** Restarts the screen's guard when going back uncovers it. */
function FocusTapGuard(): null {
  const navigation = use(NavigationContext);
  const restartTapGuard = useTapGuardRestart();
  useEffect(() => navigation?.addListener("focus", restartTapGuard), [navigation, restartTapGuard]);
  return null;
}

/** The page background and a centered column below the status bar. */
export function Screen({ backdrop, children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().page;
  return (
    <View
      style={[
        styles.page,
        { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {backdrop}
      <TapGuard style={styles.column}>
        <FocusTapGuard />
        {children}
      </TapGuard>
    </View>
  );
}

export function ScreenBody({
  reachesBottomEdge = false,
  isCentered = false,
  gap = spacing.lg,
  children,
}: ScreenBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { hasLimitedHeight } = useViewport();
  const inset = reachesBottomEdge ? Math.max(bottom, spacing.sm) : 0;
  // The "More" button has to stay above the home indicator, whereas content may scroll under it.
  const marginBottom = hasLimitedHeight ? inset : 0;
  const paddingBottom = spacing.lg + inset - marginBottom;
  return (
    <HintedScrollView
      fadeColor={useColors().page}
      hintLabel={hasLimitedHeight ? "More" : null}
      style={[styles.fill, { marginBottom }]}
      contentStyle={[styles.body, isCentered && styles.centered, { gap, paddingBottom }]}
    >
      {children}
    </HintedScrollView>
  );
}

export function ScreenFooter({
  hasFade = true,
  children,
}: {
  hasFade?: boolean;
  children: ReactNode;
}): ReactNode {
  const { page } = useColors();
  // With limited height the body has its own fade.
  const { hasLimitedHeight } = useViewport();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      {hasFade && !hasLimitedHeight && (
        <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden" },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: layout.maxColumnWidth },
  body: { flexGrow: 1, paddingHorizontal: layout.pageMargin, paddingTop: spacing.sm },
  fill: { flex: 1 },
  centered: { justifyContent: "center" },
  // Lies over the end padding of `ScreenBody`, so it fades only content that continues below.
  fade: {
    position: "absolute",
    left: 0,
    right: 0,
    top: -spacing.lg,
    height: spacing.lg,
    pointerEvents: "none",
  },
  footer: { gap: spacing.sm, paddingHorizontal: layout.pageMargin, paddingTop: spacing.sm },
});
