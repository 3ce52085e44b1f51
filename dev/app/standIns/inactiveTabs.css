/*
 * On a phone, react-native-screens detaches inactive tabs. In a browser React Navigation only lowers their z-index, so
 * they would still be styled and painted behind the active one.
 */
[style="z-index: -1;"] {
  content-visibility: hidden;
}
