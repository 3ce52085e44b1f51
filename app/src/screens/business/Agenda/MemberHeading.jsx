import { Avatar, Column, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { space } from "../../../theme";

const MemberHeading = ({ title, member }) => {
  const { t } = useI18n();
  return (
    <Row gap={space.tight}>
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
    </Row>
  );
};

export default MemberHeading;
