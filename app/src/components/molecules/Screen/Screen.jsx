import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBottomInset } from "../../../hooks";
import Column from "../../atoms/Column/Column";
import FormScrollView from "../FormScrollView/FormScrollView";
import Header from "../Header/Header";
import OfflineBar from "../OfflineBar/OfflineBar";
import { styles } from "./styles";

/**
 * A whole screen: the header (which takes the other props, and `belowTitle`), a padded body that scrolls, and a
 * `footer` that stays above the keyboard. `narrow` suits forms on a tablet. With `scroll={false}` the body is bare,
 * for a list that scrolls by itself.
 */
const Screen = ({ belowTitle, footer, narrow, scroll = true, children, ...header }) => {
  const { left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const aboveHomeBar = { paddingBottom: bottomInset };

  return (
    // The keyboard covers the home bar, so the offset takes that padding back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <Header {...header}>{belowTitle}</Header>
      <OfflineBar />
      <View style={[styles.body, { paddingLeft: left, paddingRight: right }, !footer && aboveHomeBar]}>
        {scroll ? (
          <FormScrollView contentContainerStyle={[styles.content, narrow && styles.narrow]}>{children}</FormScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, aboveHomeBar]}>
          <Column style={[styles.footerContent, styles.narrow]}>{footer}</Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

export default Screen;
