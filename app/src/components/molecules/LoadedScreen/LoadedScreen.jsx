import Loaded from "../Loaded/Loaded";
import Screen from "../Screen/Screen";

/** `Loaded` for children that draw a whole screen, as forms do. Its states show under a header with that `title`. */
const LoadedScreen = ({ title, query, placeholder, children }) => {
  const content = (
    <Loaded query={query} placeholder={placeholder}>
      {children}
    </Loaded>
  );
  if ([query].flat().every(({ currentData }) => currentData)) return content;
  return (
    <Screen title={title} narrow>
      {content}
    </Screen>
  );
};

export default LoadedScreen;
