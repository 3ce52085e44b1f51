// Stands in for react-native-maps, which publishes no mock.
import { useImperativeHandle } from "react";
import { View } from "react-native";

export const camera = { animateToRegion: jest.fn(), animateCamera: jest.fn() };

export const Circle = (props) => <View testID="circle" {...props} />;

export const Marker = (props) => <View testID="marker" {...props} />;

const MapView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => camera);
  return <View testID="map" {...props} />;
};

export default MapView;
