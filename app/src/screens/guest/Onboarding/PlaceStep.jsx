import { useState } from "react";
import { useFormState } from "react-hook-form";

import { useLazyPlaceAtQuery } from "../../../api/places";
import { Banner, Button, Column, Icon, PlaceSearch, Screen, Text } from "../../../components";
import { useAction, useGateways, useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { roughly } from "../../../utils/roughly";
import Orbit from "../Orbit/Orbit";
import { styles } from "./styles";

const PlaceStep = ({ form, progress }) => {
  const { t } = useI18n();
  const { location } = useGateways();
  const [describePoint] = useLazyPlaceAtQuery();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [problem, setProblem] = useState();

  const finishAt = ({ point, name }) => {
    form.setValue("homePoint", point);
    form.setValue("homeLabel", name);
    return form.submit();
  };

  const [locate, locating] = useAction(async () => {
    const found = await location.locate({ ask: true });
    if (!found.point) return setProblem(found.problem);
    const point = roughly(found.point);
    const { locality } = await describePoint(point).unwrap();
    await finishAt({ point, name: locality });
  });

  const screen = { narrow: true, title: t("onboarding.place.title"), progress };
  const locateButton = {
    icon: "navigate",
    title: t("onboarding.place.locate"),
    busy: locating || isSubmitting,
    onPress: locate,
  };
  const failure = errors.root ? <Banner tone="danger" message={errors.root.message} /> : null;

  // No footer here: the keyboard leaves little enough room for the results.
  if (prefersTyping || problem) {
    return (
      <Screen {...screen}>
        {failure ?? (problem ? <Banner message={t(`onboarding.place.problem.${problem}`)} /> : null)}
        <PlaceSearch onPick={finishAt} />
        <Button variant="link" {...locateButton} />
      </Screen>
    );
  }

  const footer = (
    <>
      {failure}
      <Button {...locateButton} />
      <Button variant="outline" title={t("onboarding.place.type")} onPress={() => setPrefersTyping(true)} />
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      <Column centered style={styles.invitation}>
        <Orbit size={220}>
          <Icon name="location" size={64} color={colors.primary} />
        </Orbit>
        <Text variant="title" centered>
          {t("onboarding.place.question")}
        </Text>
        <Text variant="muted" centered>
          {t("onboarding.place.why")}
        </Text>
      </Column>
    </Screen>
  );
};

export default PlaceStep;
