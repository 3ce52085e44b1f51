import { Image } from "expo-image";
import { useWindowDimensions, View } from "react-native";

import logo from "../../../assets/logo.png";
import { Icon, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { CATEGORY_ICONS } from "../../../theme/looks";
import { styles } from "./styles";

const CRAFTS = ["hair", "brows_lashes", "makeup", "massage", "tattoo", "nails"];
const ORBIT = { least: 170, most: 300 };
// What the form, the words and the system's bars take from the window's height.
const HEIGHT_OF_THE_REST = 600;
const LONE_LOGO = 72;

const square = (size) => ({ width: size, height: size });
const circle = (size) => ({ ...square(size), borderRadius: size / 2 });

const onRing = (index, radius) => {
  const angle = (2 * Math.PI * (index - 2)) / CRAFTS.length;
  return { transform: [{ translateX: radius * Math.cos(angle) }, { translateY: radius * Math.sin(angle) }] };
};

/** The logo, with the trades around it like pins on Discover's map. */
const Orbit = ({ size }) => (
  <View style={[styles.orbit, square(size)]}>
    <View style={[styles.ring, circle(size * 0.88)]} />
    <View style={[styles.halo, circle(size * 0.58)]} />
    <Image source={logo} accessibilityLabel="" style={square(size * 0.36)} />
    {CRAFTS.map((craft, index) => (
      <View key={craft} style={[styles.craft, circle(size * 0.17), onRing(index, size * 0.44)]}>
        <Icon name={CATEGORY_ICONS[craft]} size={size * 0.085} color={colors.primary} />
      </View>
    ))}
  </View>
);

const Hero = ({ style }) => {
  const { t } = useI18n();
  const room = Math.min(useWindowDimensions().height - HEIGHT_OF_THE_REST, ORBIT.most);
  return (
    <View style={[styles.hero, style]}>
      {room >= ORBIT.least ? (
        <Orbit size={room} />
      ) : (
        <Image source={logo} accessibilityLabel="" style={square(LONE_LOGO)} />
      )}
      <Text role="heading" variant="display" color={colors.inverse}>
        Citrine
      </Text>
      <Text color={colors.inverse} centered style={styles.tagline}>
        {t("signIn.tagline")}
      </Text>
    </View>
  );
};

export default Hero;
