import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useI18n } from "../../../hooks";
import { space } from "../../../theme";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

/** A panel at the bottom of the screen, which stays above the keyboard. */
const Sheet = ({ title, onClose, children }) => {
  const { t } = useI18n();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top + space.section }]}>
      <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, { paddingBottom: bottom }]}>
        <Row spread style={styles.top}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
};

export default Sheet;
