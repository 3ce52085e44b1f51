import { Image } from "expo-image";
import { useWindowDimensions, View } from "react-native";

import logo from "../../../assets/logo.png";
import { Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import Orbit from "../Orbit/Orbit";
import { styles } from "./styles";

const ORBIT = { least: 170, most: 300 };
// What the form, the words and the system's bars take from the window's height.
const HEIGHT_OF_THE_REST = 600;

const Logo = ({ size }) => <Image source={logo} accessibilityLabel="" style={{ width: size, height: size }} />;

const Hero = ({ style }) => {
  const { t } = useI18n();
  const room = Math.min(useWindowDimensions().height - HEIGHT_OF_THE_REST, ORBIT.most);
  return (
    <View style={[styles.hero, style]}>
      {room < ORBIT.least ? (
        <Logo size={72} />
      ) : (
        <Orbit onDark size={room}>
          <Logo size={room * 0.36} />
        </Orbit>
      )}
      <Text role="heading" variant="display" color={colors.inverse}>
        Citrine
      </Text>
      <Text color={colors.inverse} centered>
        {t("signIn.tagline")}
      </Text>
    </View>
  );
};

export default Hero;
