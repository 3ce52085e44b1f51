import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "../../../theme";

/** Decoration only: the control or text beside it carries the meaning. */
const Icon = ({ name, size = 20, color = colors.title }) => (
  <Ionicons aria-hidden name={name} size={size} color={color} />
);

export default Icon;
