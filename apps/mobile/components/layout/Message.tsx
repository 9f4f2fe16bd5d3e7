import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { type IconAppearance, TintedIcon } from "@/components/ui/TintedIcon";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { spacing } from "@/theme/tokens";
import { Screen, ScreenBody, ScreenFooter } from "./Screen";

interface MessageText {
  readonly title: string;
  readonly detail: string;
}

/** A centered picture and explanation, for an empty, finished or failed state. */
export function Message({
  picture,
  title,
  detail,
}: MessageText & { picture: ReactNode }): ReactNode {
  return (
    <View style={styles.message}>
      <View style={styles.picture}>{picture}</View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered>
        {detail}
      </AppText>
    </View>
  );
}

/** A whole screen with one message. `children` are the buttons for the next step. */
export function MessageScreen({
  icon,
  tint,
  title,
  detail,
  children,
}: MessageText & IconAppearance & { children: ReactNode }): ReactNode {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Screen>
      <ScreenBody>
        <Message
          picture={<TintedIcon icon={icon} tint={tint} size={80} />}
          title={title}
          detail={detail}
        />
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  picture: { marginBottom: spacing.lg },
});
