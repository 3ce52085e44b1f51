import { useState } from "react";
import { useFormState } from "react-hook-form";

import { useLazyPlaceAtQuery } from "../../../api/places";
import { Banner, Button, Column, EmptyState, PlaceSearch, Screen } from "../../../components";
import { useAction, useGateways, useI18n } from "../../../hooks";
import { styles } from "./styles";

// About 100 m: enough to search from, without keeping anyone's doorstep.
const roughly = ({ lat, lng }) => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

const PlaceStep = ({ form, progress }) => {
  const { t } = useI18n();
  const { location } = useGateways();
  const [describePoint] = useLazyPlaceAtQuery();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [problem, setProblem] = useState();
  const isTyping = prefersTyping || Boolean(problem);

  const finishAt = ({ point, name }) => {
    form.setValue("homePoint", point);
    form.setValue("homeLabel", name);
    return form.submit();
  };

  const [locate, locating] = useAction(async () => {
    const found = await location.locate({ ask: true });
    setProblem(found.problem);
    if (!found.point) return;
    const point = roughly(found.point);
    const { locality } = await describePoint(point).unwrap();
    await finishAt({ point, name: locality });
  });

  const footer = (
    <>
      {errors.root ? <Banner tone="danger" message={errors.root.message} /> : null}
      <Button
        variant={isTyping ? "outline" : "primary"}
        icon="navigate"
        title={t("onboarding.place.locate")}
        busy={locating || isSubmitting}
        onPress={locate}
      />
      {isTyping ? null : (
        <Button variant="outline" title={t("onboarding.place.type")} onPress={() => setPrefersTyping(true)} />
      )}
    </>
  );

  return (
    <Screen narrow title={t("onboarding.place.title")} progress={progress} footer={footer}>
      {problem ? <Banner message={t(`onboarding.place.problem.${problem}`)} /> : null}
      {isTyping ? (
        <PlaceSearch onPick={finishAt} />
      ) : (
        <Column style={styles.invitation}>
          <EmptyState icon="location" title={t("onboarding.place.question")} message={t("onboarding.place.why")} />
        </Column>
      )}
    </Screen>
  );
};

export default PlaceStep;
