import { useChangeProfileMutation } from "../../../api/account";
import { ToggleRow } from "../../../components";
import { useAction, useIsOnline, useUser } from "../../../hooks";

/** The switch for the key `name` of the user's `notifPrefs`. It shows the new value while that is being saved. */
const PreferenceToggle = ({ name, ...rowProps }) => {
  const isOnline = useIsOnline();
  const user = useUser();
  const [changeProfile, { isLoading, originalArgs }] = useChangeProfileMutation();
  const [savePreference] = useAction((value) => changeProfile({ notifPrefs: { [name]: value } }).unwrap());
  const { notifPrefs } = isLoading ? originalArgs : user;

  return <ToggleRow {...rowProps} value={notifPrefs[name]} disabled={!isOnline} onChange={savePreference} />;
};

export default PreferenceToggle;
