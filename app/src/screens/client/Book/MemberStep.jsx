import { Avatar, Grid, IconDisc, Screen } from "../../../components";
import { useI18n, useIsTablet } from "../../../hooks";
import { sizes } from "../../../theme";
import ChoiceCard from "./ChoiceCard";
import { ANYONE } from "./useChoices";

const MemberStep = ({ header, choices: { candidates, member, wantsAnyone, setStaffId }, onDone }) => {
  const { t } = useI18n();
  const columns = useIsTablet() ? 2 : 1;
  const choose = (staffId) => {
    setStaffId(staffId);
    onDone();
  };

  return (
    <Screen {...header}>
      <Grid columns={columns} role="radiogroup" aria-label={header.title}>
        <ChoiceCard
          role="radio"
          leading={<IconDisc icon="people" size={sizes.touch} />}
          title={t("book.anyone")}
          detail={t("book.anyoneHint")}
          selected={wantsAnyone}
          onPress={() => choose(ANYONE)}
        />
        {candidates.map(({ id, name, avatarUrl }) => (
          <ChoiceCard
            key={id}
            role="radio"
            leading={<Avatar name={name} url={avatarUrl} />}
            title={name}
            selected={id === member?.id}
            onPress={() => choose(id)}
          />
        ))}
      </Grid>
    </Screen>
  );
};

export default MemberStep;
