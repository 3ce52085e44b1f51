/** A point to about 100 m: enough to search from, without giving away anyone's doorstep. */
export const roughly = ({ lat, lng }) => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });
