import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, View } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";

import MapPin from "../../components/atoms/MapPin/MapPin";
import { regionAround, toCoordinate, toPoint } from "./geometry";
import { circleLook, styles } from "./styles";

const PATIENCE_MS = 20_000;
const MIDDLE = { x: 0.5, y: 0.5 };

const PhoneMap = ({
  center,
  radiusKm,
  viewKm = radiusKm,
  pins,
  selectedId,
  onPressPin,
  onPickPoint,
  onError,
  style,
}) => {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasTiles, setHasTiles] = useState(false);

  // The library has no error event, so a map that stays blank has failed. Only Android tells when tiles are drawn.
  const hasLoaded = Platform.OS === "android" ? hasTiles : isReady;
  const giveUp = useEffectEvent(() => onError(new Error("The map did not load.")));
  useEffect(() => {
    if (hasLoaded) return undefined;
    const timer = setTimeout(() => giveUp(), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded]);

  const { lat, lng } = center;
  useEffect(() => {
    if (!isReady) return;
    // Without a radius the user's zoom is kept, since they may be placing a pin.
    if (viewKm) map.current.animateToRegion(regionAround({ lat, lng }, viewKm));
    else map.current.animateCamera({ center: toCoordinate({ lat, lng }) });
  }, [isReady, lat, lng, viewKm]);

  const pickPoint = onPickPoint && (({ nativeEvent }) => onPickPoint(toPoint(nativeEvent.coordinate)));

  return (
    <MapView
      ref={map}
      style={style}
      initialRegion={regionAround(center, viewKm)}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasTiles(true)}
      onPress={pickPoint}
      onPoiClick={pickPoint}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {radiusKm > 0 ? (
        <>
          <Circle center={toCoordinate(center)} radius={radiusKm * 1000} {...circleLook} />
          <Marker coordinate={toCoordinate(center)} anchor={MIDDLE}>
            <View style={styles.centerDot} />
          </Marker>
        </>
      ) : null}
      {pins.map(({ id, point, icon, label }) => {
        const selected = id === selectedId;
        return (
          <Marker
            // Android draws a marker from a snapshot, which a change of colour alone doesn't renew.
            key={`${id}:${icon}:${selected}`}
            coordinate={toCoordinate(point)}
            anchor={MIDDLE}
            zIndex={selected ? 2 : 1}
            accessibilityRole="button"
            accessibilityLabel={label}
            onPress={() => onPressPin?.(id)}
            stopPropagation
            draggable={Boolean(onPickPoint)}
            onDragEnd={pickPoint}
          >
            <MapPin icon={icon} selected={selected} />
          </Marker>
        );
      })}
    </MapView>
  );
};

export default PhoneMap;
