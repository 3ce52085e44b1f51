import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useWatch } from "react-hook-form";

import PlaceStep from "./PlaceStep";
import ProfileStep from "./ProfileStep";
import RoleStep from "./RoleStep";
import { useOnboardingForm } from "./useOnboardingForm";

const Steps = createNativeStackNavigator();

const STEPS = Object.entries({ RoleStep, ProfileStep, PlaceStep });

/** One form over a stack of steps, so that every way of going back works and loses nothing. */
const Onboarding = () => {
  const form = useOnboardingForm();
  // A team member needs no location to join, so their last step is the profile.
  const stepCount = useWatch({ control: form.control, name: "role" }) === "staff" ? STEPS.length - 1 : STEPS.length;
  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      {STEPS.map(([name, Step], index) => (
        <Steps.Screen key={name} name={name}>
          {({ navigation }) => (
            <Step form={form} navigation={navigation} progress={{ step: index + 1, steps: stepCount }} />
          )}
        </Steps.Screen>
      ))}
    </Steps.Navigator>
  );
};

export default Onboarding;
