import { type ReactNode, useEffect } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { ScrollingSheetBody, Sheet, SheetFooter } from "./Sheet";
import { TapGuard, useTapGuardRestart } from "./TapGuard";

interface ModalSheetProps {
  readonly title: string;
  readonly footer: ReactNode;
  /** Called for a tap outside, a swipe down, Android's back button and VoiceOver's escape. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet over the whole screen. It is open for as long as it is mounted. */
export function ModalSheet({ title, footer, onClose, children }: ModalSheetProps): ReactNode {
  const colors = useColors();
  // Closing uncovers the screen's controls.
  const restartTapGuard = useTapGuardRestart();
  useEffect(() => restartTapGuard, [restartTapGuard]);
  const header = (
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <TapGuard style={styles.fill} onAccessibilityEscape={onClose}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            testID="sheet-scrim"
            onPress={onClose}
            style={styles.fill}
          />
          <View style={styles.column}>
            <Sheet header={header} onSwipeDown={onClose}>
              <ScrollingSheetBody>{children}</ScrollingSheetBody>
            </Sheet>
            <SheetFooter style={styles.footer}>{footer}</SheetFooter>
          </View>
        </TapGuard>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: "center", width: "100%", maxWidth: layout.maxColumnWidth, maxHeight: "88%" },
  title: { marginTop: spacing.md },
  footer: { paddingTop: spacing.lg },
});
