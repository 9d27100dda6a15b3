const en = {
  NSCameraUsageDescription:
    'Mastline uses the camera to photograph sites, scan equipment labels and measure heights.',
  NSLocationWhenInUseUsageDescription:
    'Mastline uses your location to geotag surveys and photos, confirm that you are at the site and show you on the map.',
  NSMotionUsageDescription: 'Mastline uses the motion sensors to measure heights and antenna tilt.',
  NSPhotoLibraryUsageDescription:
    'Mastline attaches the photos that you choose to surveys, assets, violations and messages.',
};

const es: typeof en = {
  NSCameraUsageDescription:
    'Mastline usa la cámara para fotografiar sitios, escanear etiquetas de equipos y medir alturas.',
  NSLocationWhenInUseUsageDescription:
    'Mastline usa tu ubicación para geoetiquetar levantamientos y fotos, confirmar que estás en el sitio y mostrarte en el mapa.',
  NSMotionUsageDescription:
    'Mastline usa los sensores de movimiento para medir alturas y la inclinación de las antenas.',
  NSPhotoLibraryUsageDescription:
    'Mastline adjunta las fotos que elijas a levantamientos, activos, infracciones y mensajes.',
};

/** The text of iOS's permission prompts, by language. */
export const USAGE_DESCRIPTIONS = { en, es };
