import { paths } from "@citrine/core/paths";
import { profileChange } from "@citrine/core/schemas/accounts";
import { useDispatch, useSelector } from "react-redux";

import { useChangeProfileMutation } from "../../../api/account";
import { useSchemaForm } from "../../../hooks";
import { routeOfPath } from "../../../navigation/links";
import { pathRequested, selectPendingPath } from "../../../store/session";

const FIRST_TASKS = { business: paths.openBusiness(), staff: paths.joinTeam() };

/** Saving gives the user a name, which ends onboarding. A link that brought them here wins over their role's task. */
export const useOnboardingForm = () => {
  const dispatch = useDispatch();
  const pendingPath = useSelector(selectPendingPath);
  const [changeProfile] = useChangeProfileMutation();
  const cameByLink = Boolean(pendingPath && routeOfPath(pendingPath));
  const likelyRole = Object.keys(FIRST_TASKS).find((role) => pendingPath?.startsWith(FIRST_TASKS[role])) ?? "client";

  return useSchemaForm({
    schema: profileChange,
    defaultValues: { role: likelyRole, displayName: "", avatarUrl: null, acceptTerms: false },
    save: async (profile) => {
      await changeProfile(profile).unwrap();
      const task = FIRST_TASKS[profile.role];
      if (task && !cameByLink) dispatch(pathRequested(task));
    },
  });
};
