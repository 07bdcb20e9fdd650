// Each is listed in catalogs/bundled-fonts.json, so that templates need no network.
const defineFont = (fontFamily, fontVariant = 'regular') => ({ fontFamily, fontVariant });

export const ARCHIVO_BLACK = defineFont('Archivo Black');
export const BEBAS_NEUE = defineFont('Bebas Neue');
export const CAVEAT = defineFont('Caveat');
export const CAVEAT_BOLD = defineFont('Caveat', 'bold');
export const DM_MONO = defineFont('DM Mono');
export const DM_SERIF = defineFont('DM Serif Display');
export const FREDOKA = defineFont('Fredoka');
export const FREDOKA_BOLD = defineFont('Fredoka', 'bold');
export const INSTRUMENT = defineFont('Instrument Serif');
export const INSTRUMENT_ITALIC = defineFont('Instrument Serif', 'italic');
export const MONTSERRAT = defineFont('Montserrat');
export const MONTSERRAT_BOLD = defineFont('Montserrat', 'bold');
export const MONTSERRAT_BOLD_ITALIC = defineFont('Montserrat', 'bold-italic');
export const PACIFICO = defineFont('Pacifico');
export const PLAYFAIR = defineFont('Playfair Display');
export const PLAYFAIR_BOLD = defineFont('Playfair Display', 'bold');
export const PLAYFAIR_ITALIC = defineFont('Playfair Display', 'italic');
export const SPECIAL_ELITE = defineFont('Special Elite');
