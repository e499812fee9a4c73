import {encode} from 'jpeg-js';

/** Returns a base64 JPEG whose left part has `color` and whose last `edgeWidth` columns are black. */
export function createSolidJpeg(
  color: number[],
  {width = 320, height = 240, edgeWidth = 0} = {},
): string {
  const data = Buffer.alloc(width * height * 4, Buffer.from([...color, 255]));
  for (let row = 1; row <= height; row++) {
    data.fill(0, (row * width - edgeWidth) * 4, row * width * 4);
  }
  return encode({data, width, height}, 90).data.toString('base64');
}
