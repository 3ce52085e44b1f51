import { Avatar, Column, Text, Touchable } from "../../../components";
import { useI18n } from "../../../hooks";
import { styles } from "./styles";

const MemberHeading = ({ title, member, onPress }) => {
  const { t } = useI18n();
  return (
    <Touchable label={t("agendaWeek.open", { name: title })} onPress={onPress} style={styles.member}>
      <Avatar name={member.name} url={member.avatarUrl} size={28} />
      <Column fill gap={0}>
        <Text variant="strong" lines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        {member.removed ? (
          <Text variant="small" lines={1} maxFontSizeMultiplier={1.2}>
            {t("agenda.leftTeam")}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
};

export default MemberHeading;
