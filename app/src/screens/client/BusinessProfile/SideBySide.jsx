import { Column, Row } from "../../../components";
import { useIsTablet } from "../../../hooks";
import { space } from "../../../theme";
import { styles } from "./styles";

/** `aside` goes under the children on a phone, and beside them on a tablet. */
const SideBySide = ({ aside, children }) =>
  useIsTablet() ? (
    <Row gap={space.card} style={styles.columns}>
      <Column gap={space.card} style={styles.main}>
        {children}
      </Column>
      <Column gap={space.card} style={styles.aside}>
        {aside}
      </Column>
    </Row>
  ) : (
    <>
      {children}
      {aside}
    </>
  );

export default SideBySide;
