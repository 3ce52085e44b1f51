const KM_PER_DEGREE = 111.2;
const A_FEW_STREETS_KM = 0.25;
const MARGIN = 1.1;

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

export const regionAround = (center, radiusKm) => {
  const latitudeDelta = (2 * MARGIN * (radiusKm ?? A_FEW_STREETS_KM)) / KM_PER_DEGREE;
  return {
    ...toCoordinate(center),
    latitudeDelta,
    longitudeDelta: latitudeDelta / Math.cos((center.lat * Math.PI) / 180),
  };
};
