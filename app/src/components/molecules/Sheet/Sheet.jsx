import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement, useI18n } from "../../../hooks";
import { space } from "../../../theme";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import FormScrollView from "../FormScrollView/FormScrollView";
import { styles } from "./styles";

/** A panel at the bottom of the screen, which stays above the keyboard. */
const Sheet = ({ title, onClose, children }) => {
  const { t } = useI18n();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.frame, { paddingTop: top + space.section }]}
    >
      <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, { paddingBottom: bottom }]}>
        <Row spread style={styles.top}>
          <Text role="heading" variant="heading" lines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      </View>
    </KeyboardAvoidingView>
  );
};

export default Sheet;
