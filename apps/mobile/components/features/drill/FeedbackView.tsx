import type { ReactNode } from "react";
import { IllustrationView } from "../table/IllustrationView";
import { BidFeedback } from "./BidFeedback";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";
import { PlayFeedback } from "./PlayFeedback";

export function FeedbackView(props: FeedbackProps): ReactNode {
  const { item } = props.answer;
  if (item.kind === "bid") return <BidFeedback {...props} item={item} />;
  if (item.kind === "play") return <PlayFeedback {...props} item={item} />;
  const showsPoints =
    item.assertion?.type === "highCardPoints" || item.assertion?.type === "bidPromise";
  return (
    <FeedbackLayout
      {...props}
      table={<IllustrationView illustration={item} isCompact showsPoints={showsPoints} />}
    />
  );
}
