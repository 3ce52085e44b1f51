// By language and category: [name, minutes, price].
export const MENUS = {
  es: {
    hair: [
      ["Corte y peinado", 45, 32],
      ["Color", 90, 58],
      ["Mechas balayage", 120, 95],
      ["Lavar y peinar", 30, 18],
      ["Tratamiento de keratina", 75, 70],
    ],
    barber: [
      ["Corte clásico", 30, 17],
      ["Degradado", 45, 20],
      ["Arreglo de barba", 20, 11],
      ["Afeitado a navaja", 30, 16],
    ],
    nails: [
      ["Manicura semipermanente", 45, 24],
      ["Uñas de gel", 75, 42],
      ["Pedicura completa", 60, 32],
    ],
    beauty: [
      ["Limpieza facial", 60, 45],
      ["Depilación de piernas", 30, 22],
      ["Tratamiento antiedad", 75, 68],
    ],
    brows_lashes: [
      ["Diseño de cejas", 30, 18],
      ["Lifting de pestañas", 60, 42],
      ["Extensiones pelo a pelo", 90, 65],
    ],
    makeup: [
      ["Maquillaje de fiesta", 60, 50],
      ["Prueba de novia", 90, 80],
      ["Clase de automaquillaje", 90, 60],
    ],
    tattoo: [
      ["Consulta de diseño", 30, 0],
      ["Tatuaje pequeño", 60, 80],
      ["Sesión de tres horas", 180, 270],
    ],
    piercing: [
      ["Lóbulo", 15, 20],
      ["Hélix", 20, 32],
      ["Cambio de joya", 15, 8],
    ],
    massage: [
      ["Masaje relajante", 60, 48],
      ["Descontracturante", 45, 42],
      ["Drenaje linfático", 60, 55],
    ],
  },
  fr: {
    hair: [
      ["Coupe et brushing", 45, 52],
      ["Couleur", 90, 78],
      ["Balayage", 120, 130],
    ],
    barber: [
      ["Coupe", 30, 29],
      ["Taille de barbe", 20, 19],
      ["Rasage à l’ancienne", 30, 32],
    ],
    nails: [
      ["Vernis semi-permanent", 45, 38],
      ["Pose de gel", 75, 62],
    ],
  },
  en: {
    hair: [
      ["Cut and finish", 45, 85],
      ["Single-process color", 90, 140],
      ["Blowout", 30, 55],
    ],
    barber: [
      ["Haircut", 30, 42],
      ["Skin fade", 45, 50],
      ["Beard trim", 20, 25],
    ],
    tattoo: [
      ["Design consultation", 30, 0],
      ["Flash piece", 60, 160],
      ["Three-hour session", 180, 540],
    ],
  },
};
