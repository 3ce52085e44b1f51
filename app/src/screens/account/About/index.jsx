import { Image } from "expo-image";

import logo from "../../../assets/icon.png";
import { Card, Column, ListRow, Screen, Section, Text } from "../../../components";
import { useGateways, useI18n } from "../../../hooks";
import LegalSection from "./LegalSection";
import { styles } from "./styles";

const SOURCES = [
  { name: "GeoNames", credit: "about.geoNames", url: "https://www.geonames.org" },
  { name: "Etalab", credit: "about.etalab", url: "https://github.com/datagouv/decoupage-administratif" },
  { name: "OpenStreetMap", credit: "about.openStreetMap", url: "https://www.openstreetmap.org/copyright" },
];

const About = () => {
  const { t } = useI18n();
  const { config, links } = useGateways();
  return (
    <Screen title={t("about.title")} narrow>
      <Card>
        <Column centered>
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <Text variant="title">{t("profile.version", { version: config.version })}</Text>
          <Text variant="muted" centered>
            {t("about.purpose")}
          </Text>
        </Column>
      </Card>
      <LegalSection />
      <Section title={t("about.placeData")}>
        {SOURCES.map(({ name, credit, url }) => (
          <ListRow
            key={name}
            role="link"
            icon="earth-outline"
            title={name}
            detail={t(credit)}
            onPress={() => links.open(url)}
          />
        ))}
      </Section>
    </Screen>
  );
};

export default About;
