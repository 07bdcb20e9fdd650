import { randomUUID } from 'node:crypto';

import { createLayer, createProject } from '../../src/document/factories';

export const createTestProject = (fields) =>
  createProject({
    id: randomUUID(),
    type: 'poster',
    title: 'Test',
    width: 400,
    height: 400,
    ...fields,
  });

export const createTextLayer = (props, fields) =>
  createLayer('text', { text: 'Hello', ...props }, fields);

export const createShapeLayer = (props, fields) =>
  createLayer('shape', { shape: 'rectangle', w: 100, h: 100, ...props }, fields);

export const createStickerLayer = (props, fields) =>
  createLayer('sticker', { w: 100, h: 100, ...props }, fields);

export const createDrawingLayer = (props, fields) => createLayer('drawing', { ...props }, fields);

export const createImageLayer = ({ path = 'assets/photo.jpg', ...props } = {}, fields) =>
  createLayer(
    'image',
    {
      originalPath: path,
      currentPath: path,
      sourceWidth: 100,
      sourceHeight: 100,
      w: 100,
      h: 100,
      ...props,
    },
    fields,
  );
