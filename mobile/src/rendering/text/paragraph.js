import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import { drawWithPaint } from '../skiaObjects';

const TEXT_ALIGNS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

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
    letterSpacing: props.letterSpacing,
    heightMultiplier: props.lineHeight,
    halfLeading: true,
    // Letters on a curve are placed one by one, so each needs its own advance.
    fontFeatures: props.curve === 0 ? [] : [{ name: 'liga', value: 0 }],
  };
  drawWithPaint(style, (foreground) =>
    drawWithPaint({ opacity: 0 }, (background) =>
      builder.pushStyle(textStyle, foreground, background),
    ),
  );
  const paragraph = builder.addText(props.text).build();
  // The native builder has no `dispose`; it is garbage collected.
  builder.dispose?.();
  paragraph.layout(wrapWidth);
  return paragraph;
}
