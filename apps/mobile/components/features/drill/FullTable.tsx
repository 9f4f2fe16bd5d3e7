import type { ReactNode } from "react";
import { useViewport } from "@/theme/useViewport";

/** A table with its question. Where both do not fit on the screen, the table comes first. */
export function FullTable({
  question,
  children,
}: {
  question: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { isShort, hasLargeText } = useViewport();
  const isTableFirst = isShort || hasLargeText;
  return (
    <>
      {!isTableFirst && question}
      {children}
      {isTableFirst && question}
    </>
  );
}
