import { useWindowDimensions } from "react-native";

import { maxFontScales } from "../../../theme";
import Grid from "./Grid";

/** A Grid whose cells hold text. It drops columns as the system's font scale grows, so that no word is split. */
const TextGrid = ({ columns, ...props }) => {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), maxFontScales.body);
  return <Grid columns={Math.round(columns / textScale)} {...props} />;
};

export default TextGrid;
