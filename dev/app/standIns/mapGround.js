import { colors } from "@citrine/app/src/theme";
import leaflet from "leaflet";

const LETTER_WIDTH = 6;
const LINE_HEIGHT = 14;
const LABEL_SPACING = [16, 14];
const HALF_PIN = [16, 16];
const SCALE_SIZE = [110, 28];

// Something has to move under the finger, or a drag looks like nothing.
const Squares = leaflet.GridLayer.extend({
  createTile: () => {
    const tile = document.createElement("div");
    tile.style.background = "linear-gradient(#fff 2px, #0000 0), linear-gradient(90deg, #fff 2px, #0000 0)";
    tile.style.backgroundSize = "25% 25%";
    return tile;
  },
});

const labelFor = ({ name, lat, lng }) => {
  const html = document.createElement("div");
  html.ariaHidden = true;
  html.textContent = name;
  html.style.cssText = `width: max-content; translate: -50% -50%; font: 11px Roboto, Helvetica, Arial, sans-serif; color: ${colors.muted}`;
  const icon = leaflet.divIcon({ html, className: "", iconSize: [0, 0] });
  return leaflet.marker({ lat, lng }, { icon, pane: "shadowPane", interactive: false, keyboard: false });
};

const around = (point, half) => leaflet.bounds(point.subtract(half), point.add(half));

/** Where the pins, the centre and the scale are. */
const occupied = (map) => {
  const boxes = [around(leaflet.point(0, map.getSize().y), SCALE_SIZE)];
  map.eachLayer(
    (layer) => layer.getLatLng && boxes.push(around(map.latLngToContainerPoint(layer.getLatLng()), HALF_PIN)),
  );
  return boxes;
};

/** Of places that would be written over each other, the first. */
const legible = (map, places) => {
  const view = leaflet.bounds([0, 0], map.getSize());
  const taken = occupied(map);
  return places.filter((place) => {
    const middle = map.latLngToContainerPoint(place);
    const half = leaflet.point(place.name.length * LETTER_WIDTH, LINE_HEIGHT).divideBy(2);
    const room = around(middle, half);
    if (!view.contains(room) || taken.some((other) => other.overlaps(room))) return false;
    taken.push(around(middle, half.add(LABEL_SPACING)));
    return true;
  });
};

/** Draws a plain ground with a scale and the names of towns and districts. Returns the function that stops. */
export const drawGround = (map) => {
  new Squares().addTo(map);
  leaflet.control.scale({ imperial: false }).addTo(map).getContainer().ariaHidden = true;
  const labels = leaflet.layerGroup().addTo(map);
  let request;

  map.on("moveend", async () => {
    request?.abort();
    request = new AbortController();
    const bounds = map.getBounds();
    const box = { south: bounds.getSouth(), north: bounds.getNorth(), west: bounds.getWest(), east: bounds.getEast() };
    const answer = await fetch(`/dev/map-labels?${new URLSearchParams(box)}`, { signal: request.signal })
      .then((response) => response.json())
      .catch(() => null);
    if (!answer?.items) return;
    labels.clearLayers();
    legible(map, answer.items).forEach((place) => labels.addLayer(labelFor(place)));
  });
  return () => request?.abort();
};
