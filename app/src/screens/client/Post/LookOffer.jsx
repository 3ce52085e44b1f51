import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button, Column, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";
import { ANYONE } from "../Book/useChoices";
import { styles } from "./styles";

/** The service that a post names, and the button that books it with the photo at `photoIndex` as the reference. */
const LookOffer = ({ post, photoIndex = 0 }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  if (!post.look || post.hidden) return null;

  const { serviceId, serviceName, durationMin, price, currency, staffId, staffName } = post.look;
  const duration = format.duration(durationMin);
  const openBooking = () =>
    navigation.navigate("Book", {
      businessId: post.authorBusinessId,
      serviceId,
      staffId: staffId ?? ANYONE,
      postId: post.id,
      photoIndex,
    });

  return (
    <Row wrap style={styles.offer}>
      <Column gap={0} style={styles.offerText}>
        <Text variant="strong">{joinDetails(serviceName, format.money(price, currency))}</Text>
        <Text variant="small" lines={2}>
          {staffName ? t("posts.look.durationWith", { duration, name: staffName }) : duration}
        </Text>
      </Column>
      <View style={styles.offerButton}>
        <Button title={t("posts.look.book")} onPress={openBooking} />
      </View>
    </Row>
  );
};

export default LookOffer;
