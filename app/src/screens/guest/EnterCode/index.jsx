import { useRequestCodeMutation, useVerifyCodeMutation } from "../../../api/account";
import CodeScreen from "./CodeScreen";

const EnterCode = ({ route }) => {
  const [requestCode] = useRequestCodeMutation();
  const verifyMutation = useVerifyCodeMutation();
  return <CodeScreen identifier={route.params.identifier} requestCode={requestCode} verifyMutation={verifyMutation} />;
};

export default EnterCode;
