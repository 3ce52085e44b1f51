import { useState } from "react";

import { useDebounced, useI18n } from "../../../hooks";
import Button from "../../atoms/Button/Button";
import Column from "../../atoms/Column/Column";
import SearchBox from "../SearchBox/SearchBox";
import Matches from "./Matches";
import QuickClientForm from "./QuickClientForm";
import { styles } from "./styles";

/**
 * For a sheet: finds one of the business's clients, or adds one. With `exceptId` it only finds another.
 * `children` are further choices above the matches.
 */
const ClientPicker = ({ exceptId, onPick, children }) => {
  const { t } = useI18n();
  const [search, setSearch] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const q = useDebounced(search.trim());

  if (isAdding) return <QuickClientForm search={search} onAdded={onPick} onCancel={() => setIsAdding(false)} />;
  return (
    <Column style={styles.picker}>
      <SearchBox label={t("clients.search")} value={search} onChange={setSearch} />
      {exceptId ? null : (
        <Button
          variant="outline"
          icon="person-add-outline"
          title={t("clients.new")}
          onPress={() => setIsAdding(true)}
        />
      )}
      {children}
      <Matches q={q} exceptId={exceptId} onPick={onPick} />
    </Column>
  );
};

export default ClientPicker;
