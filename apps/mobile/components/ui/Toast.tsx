import { createContext, type ReactNode, useEffect, useReducer } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRequiredContext } from "@/services/useRequiredContext";
import { useViewport } from "@/theme/useViewport";
import { Entrance } from "./Entrance";
import { Notice, type NoticeContent } from "./Notice";

const TOAST_DURATION_MS = 3500;
/** Covers a title, and fits between the header's buttons on the narrowest phone. */
const TOAST_WIDTH = 224;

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

/** Hosts one short-lived notice in place of the screen's title. It never blocks a tap. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // Each toast gets a new id, so that a repeated message is animated and announced again.
  const [{ toast, toastId }, setToast] = useReducer(
    (state: ToastState, nextToast: NoticeContent | null) => ({
      toast: nextToast,
      toastId: state.toastId + 1,
    }),
    { toast: null, toastId: 0 },
  );

  const { pictureScale } = useViewport();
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
        <Entrance
          key={toastId}
          offsetY={-16}
          style={[styles.toast, { top: insets.top, width: TOAST_WIDTH * pictureScale }]}
        >
          <Notice {...toast} isCompact />
        </Entrance>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    pointerEvents: "none",
  },
});
