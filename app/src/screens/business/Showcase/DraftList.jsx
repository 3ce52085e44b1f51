import { useSelector } from "react-redux";

import { selectDrafts } from "../../../store/drafts";
import DraftCard from "./DraftCard";

const DraftList = ({ businessId }) =>
  useSelector(selectDrafts)
    .filter((draft) => draft.businessId === businessId)
    .map((draft) => <DraftCard key={draft.id} draft={draft} />);

export default DraftList;
