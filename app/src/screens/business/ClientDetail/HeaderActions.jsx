import { useNavigation } from "@react-navigation/native";

import { useEraseClientMutation, useMergeClientsMutation } from "../../../api/clients";
import { ClientPicker, IconButton } from "../../../components";
import { useAction, useI18n, useOverlays } from "../../../hooks";
import { useBlocking } from "../Followers/useBlocking";

const HeaderActions = ({ client }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { choose, confirm, sheet, toast } = useOverlays();
  const [mergeClients] = useMergeClientsMutation();
  const [eraseClient] = useEraseClientMutation();
  const { confirmBlock, confirmUnblock } = useBlocking(client);
  const clientRecordId = client.id;

  const merge = async () => {
    const duplicate = await sheet(t("clients.merge.pick"), (answer) => (
      <ClientPicker exceptId={clientRecordId} onPick={answer} />
    ));
    if (!duplicate) return;
    if (client.userId && duplicate.userId) {
      toast(t("errors.two_accounts"), "danger");
      return;
    }

    const outcome = t("clients.merge.message", { kept: client.name, duplicate: duplicate.name });
    const agreed = await confirm({
      icon: "git-merge-outline",
      title: t("clients.merge.title"),
      message: client.userId || duplicate.userId ? `${outcome} ${t("clients.merge.shared")}` : outcome,
      yes: t("clients.merge.yes"),
      no: t("clients.merge.no"),
    });
    if (!agreed) return;
    await mergeClients({ clientRecordId, duplicateId: duplicate.id }).unwrap();
    toast(t("clients.merge.done"));
  };

  const erase = async () => {
    const agreed = await confirm({
      tone: "danger",
      icon: "trash-outline",
      title: t("clients.erase.title", { name: client.name }),
      message: t("clients.erase.message"),
      yes: t("clients.erase.yes"),
      no: t("clients.erase.no"),
    });
    if (!agreed) return;
    await eraseClient(clientRecordId).unwrap();
    navigation.goBack();
    toast(t("clients.erase.done"));
  };

  const [openMenu] = useAction(async () => {
    const blockOption = client.blocked
      ? { value: "unblock", icon: "lock-open-outline", title: t("followers.unblock.action") }
      : { value: "block", icon: "ban-outline", tone: "danger", title: t("followers.block.action") };
    const options = [
      { value: "merge", icon: "git-merge-outline", title: t("clients.merge.action") },
      client.userId && blockOption,
      { value: "erase", icon: "trash-outline", tone: "danger", title: t("clients.erase.action") },
    ];
    const handlers = { merge, block: confirmBlock, unblock: confirmUnblock, erase };
    await handlers[await choose({ title: client.name, options })]?.();
  });

  const edit = () => navigation.navigate("ClientForm", { clientRecordId });
  return (
    <>
      <IconButton onDark icon="create-outline" label={t("clients.edit")} onPress={edit} />
      <IconButton onDark icon="ellipsis-horizontal" label={t("clients.options")} onPress={openMenu} />
    </>
  );
};

export default HeaderActions;
