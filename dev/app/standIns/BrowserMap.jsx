import "leaflet/dist/leaflet.css";

import { MapPin } from "@citrine/app/src/components";
import { colors } from "@citrine/app/src/theme";
import leaflet from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";

import { handset } from "./handset.js";

const GROUND = { position: "absolute", inset: 0, background: "#eef0e8" };
const STREET_ZOOM = 16;

const useLayer = (map, createLayer, identity) => {
  const create = useEffectEvent(createLayer);
  useEffect(() => {
    const layer = create().addTo(map);
    return () => void layer.remove();
  }, [map, identity]);
};

const Marker = ({ map, pin, selected, onPress, onDrop }) => {
  const [html] = useState(() => document.createElement("div"));
  const [marker] = useState(() => {
    const icon = leaflet.divIcon({ html, className: "", iconSize: [34, 34] });
    return leaflet.marker(pin.point, { icon, title: pin.label, draggable: Boolean(onDrop) });
  });
  useLayer(map, () => marker);
  useEffect(() => {
    const handlers = { click: () => onPress?.(pin.id), dragend: () => onDrop({ ...marker.getLatLng() }) };
    marker
      .setLatLng(pin.point)
      .setZIndexOffset(selected ? 1000 : 0)
      .on(handlers);
    return () => void marker.off(handlers);
  });
  return createPortal(<MapPin icon={pin.icon} selected={selected} />, html);
};

const Layers = ({ map, center: { lat, lng }, radiusKm, pins, selectedId, onPressPin, onPickPoint }) => {
  const frame = () => {
    const center = leaflet.latLng(lat, lng);
    if (!radiusKm) {
      map.setView(center, map.getZoom() ?? STREET_ZOOM, { animate: false });
      return leaflet.layerGroup();
    }
    map.fitBounds(center.toBounds(radiusKm * 2000), { animate: false });
    return leaflet.layerGroup([
      leaflet.circle(center, { radius: radiusKm * 1000, weight: 1, color: colors.primary, fillOpacity: 0.12 }),
      leaflet.circleMarker(center, { radius: 7, color: colors.card, fillColor: colors.money, fillOpacity: 1 }),
    ]);
  };
  useLayer(map, frame, `${lat} ${lng} ${radiusKm}`);

  useEffect(() => {
    const pick = ({ latlng }) => onPickPoint?.({ ...latlng });
    map.on("click", pick);
    return () => void map.off("click", pick);
  }, [map, onPickPoint]);

  return pins.map((pin) => (
    <Marker
      key={pin.id}
      map={map}
      pin={pin}
      selected={pin.id === selectedId}
      onPress={onPressPin}
      onDrop={onPickPoint}
    />
  ));
};

/** The map gateway's view, on a plain ground: it loads no tiles. */
const BrowserMap = ({ style, onError, ...layers }) => {
  const [map, setMap] = useState(null);
  const mount = useCallback((element) => {
    const created = leaflet.map(element, { zoomControl: false, attributionControl: false, zoomSnap: 0 });
    const resizing = new ResizeObserver(() => element.offsetWidth > 0 && created.invalidateSize());
    resizing.observe(element);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  const fail = useEffectEvent(() => onError(new Error("The map did not load.")));
  useEffect(() => {
    if (handset().mapFails) fail();
  }, []);

  return (
    <View style={style}>
      <div ref={mount} style={GROUND} />
      {map ? <Layers map={map} {...layers} /> : null}
    </View>
  );
};

export default BrowserMap;
