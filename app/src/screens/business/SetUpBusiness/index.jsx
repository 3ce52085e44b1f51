import { missingSetup, workersOf } from "@citrine/core/setup";

import { Text } from "../../../components";
import { useI18n } from "../../../hooks";
import ServiceEditor from "../ServiceForm/ServiceEditor";
import WithOffer from "../ServiceForm/WithOffer";
import FirstHours from "./FirstHours";
import { progressAt } from "./progress";
import Ready from "./Ready";

/** Asks for whatever the business still lacks, one thing at a time, so it also resumes a setup left half way. */
const SetUpBusiness = () => {
  const { t } = useI18n();

  const nextStep = ({ refresh, ...offer }) => {
    const [missing] = missingSetup(offer);
    if (!missing) return <Ready business={offer.business} />;
    if (missing === "hours") return <FirstHours member={workersOf(offer)[0]} onSaved={refresh} />;
    return (
      <ServiceEditor
        key={missing}
        {...offer}
        service={offer.services.find(({ active }) => active)}
        title={t("setup.service")}
        progress={progressAt("service")}
        saveTitle={t("common.continue")}
        onSaved={refresh}
      >
        <Text variant="muted">{t("setup.serviceHint")}</Text>
      </ServiceEditor>
    );
  };

  return <WithOffer title={t("setup.finish")}>{nextStep}</WithOffer>;
};

export default SetUpBusiness;
