import { createContext, type ReactNode, useEffect, useReducer } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRequiredContext } from "@/services/useRequiredContext";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, radius, spacing } from "@/theme/tokens";
import { Entrance } from "./Entrance";
import { Notice, type NoticeContent } from "./Notice";

const TOAST_DURATION_MS = 3500;

/** Shows a toast, or hides the current one for null. */
type SetToast = (toast: NoticeContent | null) => void;

interface ToastState {
  readonly toast: NoticeContent | null;
  readonly toastId: number;
}

const ToastContext = createContext<SetToast | null>(null);

export function useToast(): SetToast {
  return useRequiredContext(ToastContext, "ToastContext");
}

/** Hosts one short-lived notice over the screen header. It never blocks a tap. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // Each toast gets a new id, so that a repeated message is animated and announced again.
  const [{ toast, toastId }, setToast] = useReducer(
    (state: ToastState, nextToast: NoticeContent | null) => ({
      toast: nextToast,
      toastId: state.toastId + 1,
    }),
    { toast: null, toastId: 0 },
  );
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Entrance key={toastId} offsetY={-16} style={[styles.toast, { top: insets.top }]}>
          <View
            style={[
              styles.outline,
              {
                borderColor: colors.tints[toast.tint].foreground,
                boxShadow: `0 4px 16px ${colors.cardShadow}`,
              },
            ]}
          >
            <Notice {...toast} />
          </View>
        </Entrance>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderRadius: radius.button + 1 },
  toast: {
    position: "absolute",
    alignSelf: "center",
    width: "100%",
    maxWidth: layout.maxColumnWidth,
    // Leaves the header's button in view.
    paddingLeft: layout.minTouchSize + spacing.sm,
    paddingRight: spacing.md,
    pointerEvents: "none",
  },
});
