import { useEffect, useRef } from "react";
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Gradient, LegalLinks } from "../../../components";
import { useIsTablet } from "../../../hooks";
import { space } from "../../../theme";
import Hero from "./Hero";
import LanguageButton from "./LanguageButton";
import SignInForm from "./SignInForm";
import { styles } from "./styles";
import { useDeletionNotice } from "./useDeletionNotice";

const Welcome = () => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const page = useRef(null);
  useDeletionNotice();

  // The form ends the page, so this keeps its button above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => page.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <Gradient style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView ref={page} bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <LanguageButton />
          <View style={[styles.page, isTablet && styles.pageOnTablet]}>
            <Hero style={!isTablet && styles.page} />
            <View style={[styles.panel, isTablet ? styles.panelOnTablet : { paddingBottom: bottom + space.tight }]}>
              <SignInForm />
              <LegalLinks />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
};

export default Welcome;
