import { View } from "react-native";

import { useI18n } from "../../../hooks";
import Card from "../Card/Card";
import Column from "../Column/Column";
import Row from "../Row/Row";
import { styles } from "./styles";

/** Stands where cards are about to appear. */
const Skeleton = ({ cards = 3 }) => {
  const { t } = useI18n();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: cards }, (_unused, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.disc} />
            <Column fill>
              <View style={[styles.line, styles.short]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
};

export default Skeleton;
