import { normalisePhone } from "@citrine/core/contact";
import { useWatch } from "react-hook-form";

import { useClientsInfiniteQuery } from "../../../api/clients";
import { Banner } from "../../../components";
import { useDebounced, useI18n, useWorkplace } from "../../../hooks";

/** Heads off a second record for one person. It only informs, since families share a phone. */
const SharedPhoneNote = ({ form, exceptId }) => {
  const { t } = useI18n();
  const { businessId, country } = useWorkplace();
  const typed = normalisePhone(useDebounced(useWatch({ control: form.control, name: "phone" })), country);
  const { currentData } = useClientsInfiniteQuery({ businessId, q: typed }, { skip: !typed });

  const other = currentData?.pages[0].items.find(({ id, phone }) => id !== exceptId && phone === typed);
  return other ? <Banner message={t("clients.sharedPhone", { name: other.name })} /> : null;
};

export default SharedPhoneNote;
