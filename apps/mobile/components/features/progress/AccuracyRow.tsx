import { getAccuracy, type Tally } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Meter } from "@/components/ui/Meter";
import { RowChevron, TouchableRow } from "@/components/ui/Row";
import { formatPercent } from "@/text/format";
import type { TintName } from "@/theme/palettes";

interface AccuracyRowProps {
  readonly title: string;
  readonly tally: Tally;
  readonly tint: TintName;
  readonly onPress: () => void;
}

export function AccuracyRow({ title, tally, tint, onPress }: AccuracyRowProps): ReactNode {
  const accuracy = getAccuracy(tally);
  return (
    <TouchableRow
      title={title}
      spokenStatus={`${formatPercent(accuracy)} correct`}
      onPress={onPress}
      status={
        <AppText variant="row" isSecondary style={styles.percent}>
          {formatPercent(accuracy)}
        </AppText>
      }
      trailing={<RowChevron />}
    >
      <Meter fraction={accuracy} tint={tint} />
    </TouchableRow>
  );
}

// A common width keeps the meters of neighboring rows equally long.
const styles = StyleSheet.create({ percent: { minWidth: 40, textAlign: "right" } });
