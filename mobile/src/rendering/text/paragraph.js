import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import { drawWithPaint } from '../skiaObjects';

const TEXT_ALIGNS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

// Letter spacing would break the joins or displace the vowel marks of these scripts: Arabic
// through Myanmar (the Indic scripts and Thai among them), Khmer, and pointed Hebrew.
const UNSPACED_RUN =
  /((?:[\u0600-\u109F\u1780-\u17FF][\u200C\u200D]?|[\u05D0-\u05EA][\u0591-\u05C7]+)+)/;

/** Returns the spacing after a line's last letter, which Skia counts in the line's width. */
export function getTrailingSpacing({ text, letterSpacing }) {
  return UNSPACED_RUN.test(text) ? 0 : letterSpacing;
}

/** The first letter sets the direction, as in the Unicode bidirectional algorithm. */
function getTextDirection(text) {
  const firstLetter = text.match(/\p{L}/u)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? TextDirection.RTL : TextDirection.LTR;
}

/**
 * Returns a laid-out SkParagraph of `props.text`. The caller disposes it.
 *
 * @param {object} props Text props.
 * @param {{ fonts: object, wrapWidth: number, style: object }} options `style` paints the glyphs.
 */
export function createParagraph(props, { fonts, wrapWidth, style }) {
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: TEXT_ALIGNS[props.align],
      textDirection: getTextDirection(props.text),
      replaceTabCharacters: true,
    },
    fonts.provider,
  );
  const textStyle = {
    fontFamilies: fonts.listLoadedNames(props),
    fontSize: props.size,
    heightMultiplier: props.lineHeight,
    halfLeading: true,
    // Letters on a curve are placed one by one, so each needs its own advance.
    fontFeatures: props.curve === 0 ? [] : [{ name: 'liga', value: 0 }],
  };
  drawWithPaint(style, (foreground) =>
    drawWithPaint({ opacity: 0 }, (background) => {
      for (const run of props.text.split(UNSPACED_RUN).filter(Boolean)) {
        const letterSpacing = UNSPACED_RUN.test(run) ? 0 : props.letterSpacing;
        builder.pushStyle({ ...textStyle, letterSpacing }, foreground, background);
        builder.addText(run).pop();
      }
    }),
  );
  const paragraph = builder.build();
  // The native builder has no `dispose`; it is garbage collected.
  builder.dispose?.();
  paragraph.layout(wrapWidth);
  return paragraph;
}
