/** "Calle del Pez 12, 28004 Madrid", or as much of it as the viewer may know. */
export const addressLine = ({ address, postcode, locality }) =>
  [address, [postcode, locality].filter(Boolean).join(" ")].filter(Boolean).join(", ");
