import { Text } from "../../../../components";
import { MAX_FONT_SCALE } from "./styles";

const BlockLine = (props) => <Text variant="small" lines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;

export default BlockLine;
