import { useMuteBusinessMutation, useUnmuteBusinessMutation } from "../../../api/follows";
import { useDeletePostMutation } from "../../../api/posts";
import { useAction, useI18n, useIsOnline, useOverlays, useUser } from "../../../hooks";
import ReportForm from "./ReportForm";

const OPTION_PROPS = {
  mute: { icon: "volume-mute-outline" },
  unmute: { icon: "volume-high-outline" },
  report: { icon: "flag-outline", tone: "danger" },
  delete: { icon: "trash-outline", tone: "danger" },
};

const getActionNames = ({ workplace, targetType, muted }) => {
  if (!workplace) return [muted ? "unmute" : "mute", "report"];
  return workplace.isOwner && targetType !== "business" ? ["delete"] : [];
};

/**
 * The "…" menu of a post, story or business. `isOpen` stays true until the chosen action has finished.
 * `onRemoved` is called after the target is reported or deleted.
 */
export const useContentMenu = ({ targetType, targetId, businessId, name, muted }, onRemoved) => {
  const { t } = useI18n();
  const { choose, confirm, sheet, toast } = useOverlays();
  const isOnline = useIsOnline();
  const workplace = useUser().workplaces.find((candidate) => candidate.businessId === businessId);
  const [muteBusiness] = useMuteBusinessMutation();
  const [unmuteBusiness] = useUnmuteBusinessMutation();
  const [deletePost] = useDeletePostMutation();

  const handlers = {
    mute: async () => {
      await muteBusiness(businessId).unwrap();
      toast(t("following.mutedToast", { name }));
    },
    unmute: async () => {
      await unmuteBusiness(businessId).unwrap();
      toast(t("following.unmutedToast", { name }));
    },
    report: async () => {
      const isSent = await sheet(t(`reporting.titles.${targetType}`), (answer) => (
        <ReportForm target={{ targetType, targetId }} onSent={() => answer(true)} />
      ));
      if (!isSent) return;
      toast(t("reporting.sent"));
      onRemoved?.();
    },
    delete: async () => {
      const isConfirmed = await confirm({
        ...OPTION_PROPS.delete,
        title: t(`posts.deletion.${targetType}`),
        message: t("posts.deletion.message"),
        yes: t("posts.menu.delete"),
        no: t("posts.deletion.keep"),
      });
      if (!isConfirmed) return;
      await deletePost(targetId).unwrap();
      toast(t("posts.deletion.done"));
      onRemoved?.();
    },
  };

  const options = getActionNames({ workplace, targetType, muted }).map((actionName) => ({
    ...OPTION_PROPS[actionName],
    value: actionName,
    title: t(`posts.menu.${actionName}`),
    detail: isOnline ? undefined : t("common.needsNetwork"),
    disabled: !isOnline,
  }));

  const [openMenu, isOpen] = useAction(async () => {
    const actionName = await choose({ title: name, options });
    if (actionName) await handlers[actionName]();
  });
  return { hasOptions: options.length > 0, openMenu, isOpen };
};

export const usePostMenu = (post, onRemoved) =>
  useContentMenu(
    {
      targetType: post.kind,
      targetId: post.id,
      businessId: post.authorBusinessId,
      name: post.author.name,
      muted: post.author.muted,
    },
    onRemoved,
  );
