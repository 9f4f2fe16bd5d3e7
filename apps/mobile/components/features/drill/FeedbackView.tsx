import type { ReactNode } from "react";
import { BidFeedback } from "./BidFeedback";
import { ChoiceFeedback } from "./ChoiceFeedback";
import type { FeedbackProps } from "./FeedbackLayout";
import { PlayFeedback } from "./PlayFeedback";

export function FeedbackView(props: FeedbackProps): ReactNode {
  const { item } = props.answer;
  if (item.kind === "bid") return <BidFeedback {...props} item={item} />;
  if (item.kind === "play") return <PlayFeedback {...props} item={item} />;
  return <ChoiceFeedback {...props} item={item} />;
}
