import { LinearGradient } from "expo-linear-gradient";

import { gradients } from "../../../theme";

const Gradient = ({ colors = gradients.brand, vertical, ...props }) => (
  <LinearGradient colors={colors} start={[0, 0]} end={vertical ? [0, 1] : [1, 0]} {...props} />
);

export default Gradient;
