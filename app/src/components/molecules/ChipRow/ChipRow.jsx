import { ScrollView } from "react-native";

import { styles } from "./styles";

/** Chips that scroll sideways, out to the edges of a padded page. It takes the props and `ref` of `ScrollView`. */
const ChipRow = ({ children, ...scrollViewProps }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.chips}
    {...scrollViewProps}
  >
    {children}
  </ScrollView>
);

export default ChipRow;
