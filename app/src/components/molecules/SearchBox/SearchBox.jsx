import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import IconButton from "../../atoms/IconButton/IconButton";
import Input from "../../atoms/Input/Input";

const SearchBox = ({ label, value, onChange, ...input }) => {
  const { t } = useI18n();
  return (
    <Input
      icon="search"
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      {...input}
    >
      {value ? (
        <IconButton icon="close-circle" color={colors.muted} label={t("common.clear")} onPress={() => onChange("")} />
      ) : null}
    </Input>
  );
};

export default SearchBox;
