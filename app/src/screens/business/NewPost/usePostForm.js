import { postDraft } from "@citrine/core/schemas/showcase";
import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";

import { useAction, useI18n, useOverlays, useSchemaForm, useWorkplace } from "../../../hooks";
import { selectDraft } from "../../../store/drafts";
import { saveDraft } from "../../../store/saveDraft";
import { usePublishDraft } from "./usePublishDraft";

/** `{form, saveForLater}`. Both save a draft and leave the composer; submitting the form also starts its upload. */
export const usePostForm = ({ kind, draftId }) => {
  const { t } = useI18n();
  const { toast } = useOverlays();
  const { businessId } = useWorkplace();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const startPublishing = usePublishDraft();
  const draft = useSelector((state) => selectDraft(state, draftId));

  const saveAndLeave = async (values) => {
    const savedDraftId = await dispatch(saveDraft({ draftId, businessId, values }));
    navigation.goBack();
    return savedDraftId;
  };

  const form = useSchemaForm({
    schema: postDraft,
    defaultValues: {
      kind,
      caption: "",
      serviceId: null,
      staffId: null,
      ...draft?.details,
      photos: draft?.photos ?? [],
    },
    save: async (values) => startPublishing(await saveAndLeave(values), kind),
  });

  const [saveForLater] = useAction(
    form.handleSubmit(async (values) => {
      await saveAndLeave(values);
      toast(t("composer.draftSaved"));
    }),
  );

  return { form, saveForLater };
};
