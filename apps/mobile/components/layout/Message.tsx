import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { type IconAppearance, TintedIcon } from "@/components/ui/TintedIcon";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { joinFinalWords } from "@/text/lineBreaks";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { Screen, ScreenBody, ScreenFooter } from "./Screen";

interface MessageText {
  readonly title: string;
  readonly detail: string;
}

/** The characters that fit on a line of the narrowest phone, without large text. */
const MIN_LINE_LENGTH = 15;

/** A centered picture and explanation, for an empty, finished or failed state. */
export function Message({
  picture,
  title,
  detail,
}: MessageText & { picture: ReactNode }): ReactNode {
  const { isShort, hasLargeText } = useViewport();
  const lineLength = hasLargeText ? 0 : MIN_LINE_LENGTH;
  return (
    <View style={styles.message}>
      {picture && !(isShort && hasLargeText) && <View style={styles.picture}>{picture}</View>}
      <AppText role="heading" variant="heading" isCentered>
        {joinFinalWords(title, lineLength)}
      </AppText>
      <AppText isSecondary isCentered>
        {joinFinalWords(detail, lineLength)}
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
      <ScreenBody isCentered>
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
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  picture: { marginBottom: spacing.lg },
});
