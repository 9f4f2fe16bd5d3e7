import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";

export function ConventionsAdvice(): ReactNode {
  return (
    <Callout icon="people-outline" tint="blue">
      <AppText variant="row">
        Tenace teaches a beginner form of Standard American. Partnership agreements vary, so confirm
        conventions with your partner.
      </AppText>
    </Callout>
  );
}
