import { useNavigation } from "@react-navigation/native";

import { Button } from "../../../components";
import { useI18n } from "../../../hooks";

/** Opens the time picker for the same services with the same person. */
const BookAgainButton = ({ booking: { businessId, staffId, lines }, ...button }) => {
  const navigation = useNavigation();
  const { t } = useI18n();
  const [serviceId, ...extraServiceIds] = lines.map((line) => line.serviceId);
  return (
    <Button
      icon="repeat"
      title={t("bookings.bookAgain")}
      onPress={() => navigation.navigate("Book", { businessId, serviceId, extraServiceIds, staffId })}
      {...button}
    />
  );
};

export default BookAgainButton;
