export default {
  en: {
    title: "About Citrine",
    purpose: "Find, follow and book salons, barbers and artists near you.",
    placeData: "Place data",
    geoNames: "Towns, and Spanish and US postcodes. Adapted under the CC BY 4.0 licence.",
    etalab: "French communes and postcodes, from INSEE and La Poste. Adapted under the Licence Ouverte.",
    openStreetMap: "Time zone borders. © OpenStreetMap contributors, under the ODbL.",
  },
  es: {
    title: "Acerca de Citrine",
    purpose: "Descubre salones, barberías y artistas cerca de ti, síguelos y pide cita.",
    placeData: "Datos de lugares",
    geoNames: "Localidades, y códigos postales de España y EE. UU. Adaptados con licencia CC BY 4.0.",
    etalab: "Municipios y códigos postales de Francia, del INSEE y La Poste. Adaptados con la Licence Ouverte.",
    openStreetMap: "Límites de las zonas horarias. © Colaboradores de OpenStreetMap, con licencia ODbL.",
  },
  fr: {
    title: "À propos de Citrine",
    purpose: "Trouvez des salons, barbiers et artistes près de chez vous, suivez-les et prenez rendez-vous.",
    placeData: "Données géographiques",
    geoNames: "Villes, et codes postaux d’Espagne et des États-Unis. Adaptés sous licence CC BY 4.0.",
    etalab: "Communes et codes postaux de France, d’après l’Insee et La Poste. Adaptés sous Licence Ouverte.",
    openStreetMap: "Limites des fuseaux horaires. © Les contributeurs d’OpenStreetMap, sous licence ODbL.",
  },
};
