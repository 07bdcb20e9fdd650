import { Skia, TileMode } from '@shopify/react-native-skia';

import { getCoverScale, getPageRect } from '../document/geometry';
import { getGradientLine } from '../document/gradient';
import { createImageShader } from './images';
import { drawPaper } from './scrapbook/paper';
import { drawRect } from './skiaObjects';

function createGradientShader(gradient, pageSize) {
  const { start, end } = getGradientLine(gradient, pageSize);
  const colors = [Skia.Color(gradient.color), Skia.Color(gradient.endColor)];
  return Skia.Shader.MakeLinearGradient(start, end, colors, null, TileMode.Clamp);
}

function createCoverShader(image, pageRect) {
  const scale = getCoverScale({ width: image.width(), height: image.height() }, pageRect);
  const left = (pageRect.width - scale * image.width()) / 2;
  const top = (pageRect.height - scale * image.height()) / 2;
  return createImageShader(image, [scale, 0, left, 0, scale, top, 0, 0, 1]);
}

export function drawBackground(canvas, page, { project, getPhoto, pictures }) {
  const background = page.background ?? { type: 'solid', color: project.background };
  const pageRect = getPageRect(project);
  const fillWithShader = (shader) => {
    drawRect(canvas, pageRect, { shader });
    shader.dispose();
  };

  // A page is opaque: white shows through a translucent color, where JPEG would put black.
  const colors = [background.color, background.endColor ?? background.color];
  if (colors.some((color) => Skia.Color(color)[3] < 1)) {
    drawRect(canvas, pageRect, { color: '#FFFFFF' });
  }

  switch (background.type) {
    case 'gradient':
      fillWithShader(createGradientShader(background, pageRect));
      break;
    case 'photo': {
      drawRect(canvas, pageRect, { color: background.color });
      const image = getPhoto(background.path);
      if (image) fillWithShader(createCoverShader(image, pageRect));
      break;
    }
    case 'paper':
      drawPaper(canvas, background, pageRect, pictures);
      break;
    case 'solid':
      drawRect(canvas, pageRect, { color: background.color });
  }
}
