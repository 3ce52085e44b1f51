import { View } from "react-native";

import { Icon } from "../../../components";
import { colors } from "../../../theme";
import { CATEGORY_ICONS } from "../../../theme/looks";
import { styles } from "./styles";

const TRADES = ["hair", "brows_lashes", "makeup", "massage", "tattoo", "nails"];

const circle = (size) => ({ width: size, height: size, borderRadius: size / 2 });

const onRing = (index, radius) => {
  const angle = (2 * Math.PI * (index - 2)) / TRADES.length;
  return { transform: [{ translateX: radius * Math.cos(angle) }, { translateY: radius * Math.sin(angle) }] };
};

/** Draws the trades around its child, like pins on Discover's map. */
const Orbit = ({ size, onDark, children }) => (
  <View style={[styles.orbit, { width: size, height: size }]}>
    <View style={[styles.ring, onDark && styles.ringOnDark, circle(size * 0.88)]} />
    <View style={[styles.halo, onDark && styles.haloOnDark, circle(size * 0.58)]}>{children}</View>
    {TRADES.map((trade, index) => (
      <View key={trade} style={[styles.trade, circle(size * 0.17), onRing(index, size * 0.44)]}>
        <Icon name={CATEGORY_ICONS[trade]} size={size * 0.085} color={colors.primary} />
      </View>
    ))}
  </View>
);

export default Orbit;
