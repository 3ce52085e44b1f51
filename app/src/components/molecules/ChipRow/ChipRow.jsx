import { ScrollView } from "react-native";

import { styles } from "./styles";

/** Chips that scroll sideways, out to the edges of a padded page. */
const ChipRow = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

export default ChipRow;
