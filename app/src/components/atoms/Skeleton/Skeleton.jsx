import { View } from "react-native";

import { useI18n } from "../../../hooks";
import Card from "../Card/Card";
import Column from "../Column/Column";
import Grid from "../Grid/Grid";
import Row from "../Row/Row";
import { styles } from "./styles";

const SUMMARY = (
  <Row>
    <View style={styles.disc} />
    <Column fill>
      <View style={[styles.line, styles.short]} />
      <View style={styles.line} />
    </Column>
  </Row>
);

const SHAPES = {
  listCard: <Card>{SUMMARY}</Card>,
  post: (
    <Card style={styles.post}>
      {SUMMARY}
      <View style={styles.photo} />
    </Card>
  ),
  thumbnail: <View style={styles.photo} />,
};

/** The loading placeholder: `cards` copies of one of `SHAPES` in each of `columns`. */
const Skeleton = ({ shape = "listCard", cards = 3, columns = 1, gap }) => {
  const { t } = useI18n();
  return (
    <Grid accessible role="progressbar" aria-label={t("common.loading")} columns={columns} gap={gap}>
      {Array.from({ length: cards * columns }, (_unused, index) => (
        <View key={index}>{SHAPES[shape]}</View>
      ))}
    </Grid>
  );
};

export default Skeleton;
