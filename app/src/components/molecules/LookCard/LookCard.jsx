import { useI18n, useOverlays } from "../../../hooks";
import Photo from "../../atoms/Photo/Photo";
import ListCard from "../ListCard/ListCard";
import { styles } from "./styles";

/** The reference photo of a booking. Pressing the card enlarges it. */
const LookCard = ({ url, isForTeam }) => {
  const { t } = useI18n();
  const { sheet } = useOverlays();
  const title = t(isForTeam ? "posts.look.teamTitle" : "posts.look.clientTitle");
  const enlargePhoto = () =>
    sheet(title, () => <Photo url={url} label={title} contentFit="contain" style={styles.enlarged} />);

  return (
    <ListCard
      leading={<Photo url={url} thumbnail style={styles.thumbnail} />}
      title={title}
      detail={t(isForTeam ? "posts.look.teamDetail" : "posts.look.clientDetail")}
      onPress={enlargePhoto}
    />
  );
};

export default LookCard;
