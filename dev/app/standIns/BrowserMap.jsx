import "leaflet/dist/leaflet.css";

import { MapPin } from "@citrine/app/src/components";
import { colors } from "@citrine/app/src/theme";
import leaflet from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";

import { handset } from "./handset.js";
import { drawGround } from "./mapGround.js";

const GROUND = { position: "absolute", inset: 0, background: "#f1f4ea" };
// With no streets to show, it stays far enough out to name the districts around.
const DISTRICT_ZOOM = 14;
const OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  zoomSnap: 0,
  // The wheel scrolls the page, as a thumb beside the map would. A pinch or a double click zooms.
  scrollWheelZoom: false,
  // Leaflet throws if an animation outlives its map, and measures a hidden screen as empty.
  zoomAnimation: false,
  fadeAnimation: false,
  trackResize: false,
};

const toPoint = (latLng) => ({ ...latLng.wrap() });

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
    const icon = leaflet.divIcon({ html, className: "", iconSize: [32, 32] });
    return leaflet.marker(pin.point, { icon, title: pin.label, draggable: Boolean(onDrop) });
  });
  const { lat, lng } = pin.point;
  useLayer(map, () => marker);
  useEffect(() => void marker.setLatLng({ lat, lng }), [marker, lat, lng]);
  useEffect(() => {
    const handlers = { click: () => onPress?.(pin.id), dragend: () => onDrop(toPoint(marker.getLatLng())) };
    marker.setZIndexOffset(selected ? 1000 : 0).on(handlers);
    return () => void marker.off(handlers);
  });
  return createPortal(<MapPin icon={pin.icon} selected={selected} />, html);
};

const Layers = ({
  map,
  size,
  center: { lat, lng },
  radiusKm,
  viewKm = radiusKm,
  pins,
  selectedId,
  onPressPin,
  onPickPoint,
}) => {
  const frame = () => {
    const center = leaflet.latLng(lat, lng);
    if (!radiusKm) {
      map.setView(center, map.getZoom() ?? DISTRICT_ZOOM, { animate: false });
      return leaflet.layerGroup();
    }
    map.fitBounds(center.toBounds(viewKm * 2000), { animate: false });
    return leaflet.layerGroup([
      leaflet.circle(center, {
        radius: radiusKm * 1000,
        weight: 1,
        color: colors.primary,
        fillColor: colors.money,
        fillOpacity: 0.05,
      }),
      leaflet.circleMarker(center, { radius: 7, color: colors.card, fillColor: colors.money, fillOpacity: 1 }),
    ]);
  };
  useLayer(map, frame, `${lat} ${lng} ${radiusKm} ${viewKm} ${size}`);

  useEffect(() => {
    const pick = ({ latlng }) => onPickPoint?.(toPoint(latlng));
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
  const [measured, setMeasured] = useState(null);
  const mount = useCallback((element) => {
    const created = leaflet.map(element, OPTIONS);
    const stopDrawing = drawGround(created);
    const resizing = new ResizeObserver(() => {
      if (element.offsetWidth > 0) setMeasured({ map: created, size: String(created.invalidateSize().getSize()) });
    });
    resizing.observe(element);
    return () => {
      stopDrawing();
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
      {measured ? <Layers {...measured} {...layers} /> : null}
    </View>
  );
};

export default BrowserMap;
