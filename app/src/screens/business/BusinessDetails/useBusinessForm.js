import { pinnedBusiness } from "@citrine/core/schemas/businesses";
import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";

import { usePlaceAtQuery } from "../../../api/places";
import { useSchemaForm } from "../../../hooks";
import { fillIn } from "../../../utils/fillIn";

/** The form of a new or existing business, with `atPin`: the `{locality, country, timezone, currency}` at its pin. */
export const useBusinessForm = ({ defaultValues, save }) => {
  const form = useSchemaForm({ schema: pinnedBusiness, defaultValues, save });
  const point = useWatch({ control: form.control, name: "point" });
  const { data: atPin = {} } = usePlaceAtQuery(point, { skip: !point });
  const hasMoved = point?.lat !== defaultValues.point?.lat || point?.lng !== defaultValues.point?.lng;

  // Only a pin that crosses a border changes these, so a nudge leaves the owner's own choice alone.
  const follow = useEffectEvent((name, value) => {
    if (value && hasMoved) fillIn(form, { [name]: value });
  });
  const currency = defaultValues.currencyFixed ? undefined : atPin.currency;
  useEffect(() => follow("timezone", atPin.timezone), [atPin.timezone]);
  useEffect(() => follow("currency", currency), [currency]);

  return { ...form, atPin };
};
