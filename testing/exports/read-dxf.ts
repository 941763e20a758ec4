import DxfParser from 'dxf-parser';

export function readDxf(bytes) {
  return new DxfParser().parseSync(bytes.toString('latin1'));
}

/** `container` is a parsed file or one of its blocks. */
export function getEntities(container, type, layer) {
  return container.entities.filter((entity) => entity.type === type && entity.layer === layer);
}

/** Returns the values of the TEXT entities on `layer`, with their Unicode escapes decoded. */
export function getTexts(container, layer) {
  return getEntities(container, 'TEXT', layer).map(({ text }) =>
    text.replace(/\\U\+(.{4})/g, (_escape, digits) => String.fromCharCode(parseInt(digits, 16))),
  );
}

/** Converts from DXF's y up. */
export function toWorldPoint({ x, y }) {
  return { x, y: -y };
}
