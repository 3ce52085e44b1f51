import { addressLine } from "@citrine/core/address";
import { displayPhone } from "@citrine/core/contact";
import { useNavigation } from "@react-navigation/native";

import { Avatar, ListCard, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";

const BusinessCard = ({ business }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <ListCard
      leading={<Avatar name={business.name} url={business.pictureUrl} size={64} square />}
      title={business.name}
      detail={joinDetails(t(`categories.${business.category}`), preventLineBreaks(displayPhone(business.phone)))}
      onPress={() => navigation.navigate("BusinessDetails")}
    >
      <Text variant="small" lines={2}>
        {addressLine(business)}
      </Text>
      <Text variant="label" color={colors.money}>
        {t("manage.editDetails")}
      </Text>
    </ListCard>
  );
};

export default BusinessCard;
