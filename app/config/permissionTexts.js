// What iOS shows when it asks for a permission. Expo writes these out unescaped, so they take no double quotes.
module.exports = {
  es: {
    NSLocationWhenInUseUsageDescription:
      "Citrine usa tu ubicación para mostrarte negocios cercanos o situar el tuyo en el mapa.",
    NSPhotoLibraryUsageDescription:
      "Citrine usa las fotos que elijas para tu perfil, tus publicaciones y tus historias.",
    NSCameraUsageDescription:
      "Citrine usa la cámara para escanear códigos QR y hacer fotos para tu perfil, tus publicaciones y tus historias.",
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      "Citrine uses your location to show businesses near you, or to place yours on the map.",
    NSPhotoLibraryUsageDescription: "Citrine uses the photos you choose for your profile, posts and stories.",
    NSCameraUsageDescription:
      "Citrine uses the camera to scan QR codes and take photos for your profile, posts and stories.",
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      "Citrine utilise votre position pour afficher les établissements à proximité ou placer le vôtre sur la carte.",
    NSPhotoLibraryUsageDescription:
      "Citrine utilise les photos que vous choisissez pour votre profil, vos publications et vos stories.",
    NSCameraUsageDescription:
      "Citrine utilise l’appareil photo pour scanner des codes QR et prendre les photos de votre profil, de vos publications et de vos stories.",
  },
};
