import { View } from "react-native";

import { gradients } from "../../../theme";
import Gradient from "../Gradient/Gradient";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

/** `edge` adds the gradient edge of list cards; `flush` lets the content reach the sides; `selected` rings it. */
const Card = ({ edge, flush, selected, style, children, ...props }) => {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      style={[
        styles.card,
        !flush && styles.padded,
        edge && (flush ? styles.flushBesideEdge : styles.besideEdge),
        selected && styles.selected,
        style,
      ]}
      {...props}
    >
      {edge ? <Gradient vertical colors={gradients.edge} style={styles.edge} /> : null}
      {children}
    </Frame>
  );
};

export default Card;
