import { ListRow } from "../../../components";
import { useI18n } from "../../../hooks";

/** `name` is a key of the `deleteAccount.effects` strings. */
const ConsequenceRow = ({ name, icon, count }) => {
  const { t } = useI18n();
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={t(`deleteAccount.effects.${name}.title`, { count })}
      detail={t(`deleteAccount.effects.${name}.detail`)}
    />
  );
};

export default ConsequenceRow;
