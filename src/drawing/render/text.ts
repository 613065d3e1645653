import { Skia, TextAlign } from '@shopify/react-native-skia';
import type { SkCanvas, SkData, SkParagraph, SkParagraphBuilder } from '@shopify/react-native-skia';
import type { TextItem } from '../../types/frame';
import type { Box, Point, RasterView } from '../../types/geometry';

const FAMILY = 'Paper';
/** Lines wrap here, so that a centred text fits the narrowest paper. */
const WRAP_WIDTH = 1040;

const fonts = Skia.TypefaceFontProvider.Make();
// One builder serves every text: the web never frees one, and a phone's has no dispose.
let builder: SkParagraphBuilder | undefined;

/** Sets the typeface of texts on the paper. A phone takes what it lacks from its own fonts. */
export function setPaperTypeface(file: SkData): void {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(file);
  if (!typeface) throw new Error('The bundled font is damaged');
  fonts.registerFont(typeface, FAMILY);
}

function withParagraph<Result>(item: TextItem, read: (paragraph: SkParagraph) => Result): Result {
  builder ??= Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fonts);
  builder.reset();
  builder.pushStyle({
    color: Skia.Color(item.color),
    fontFamilies: [FAMILY],
    fontSize: item.fontSize,
  });
  builder.addText(item.text);
  const paragraph = builder.build();
  paragraph.layout(WRAP_WIDTH);
  const result = read(paragraph);
  paragraph.dispose();
  return result;
}

/** Half the text's width and height, before it is rotated. */
function halfExtent(item: TextItem): Point {
  return withParagraph(item, (paragraph) => ({
    x: paragraph.getLongestLine() / 2,
    y: paragraph.getHeight() / 2,
  }));
}

export function paintText(canvas: SkCanvas, item: TextItem, view: RasterView): void {
  canvas.save();
  canvas.translate(item.x * view.scale - view.x, item.y * view.scale - view.y);
  canvas.rotate(item.rotation, 0, 0);
  canvas.scale(view.scale, view.scale);
  withParagraph(item, (paragraph) =>
    paragraph.paint(canvas, -WRAP_WIDTH / 2, -paragraph.getHeight() / 2),
  );
  canvas.restore();
}

/** Holds the text at any rotation, with room for glyphs that overhang their line. */
export function textBounds(item: TextItem): Box {
  const half = halfExtent(item);
  const radius = Math.hypot(half.x, half.y) + item.fontSize;
  return { x: item.x - radius, y: item.y - radius, width: radius * 2, height: radius * 2 };
}

/** The topmost text within `slack` paper pixels of a point. */
export function textAt(texts: TextItem[], point: Point, slack: number): TextItem | undefined {
  return [...texts].reverse().find((item) => {
    const half = halfExtent(item);
    const angle = (item.rotation * Math.PI) / 180;
    const dx = point.x - item.x;
    const dy = point.y - item.y;
    const along = dx * Math.cos(angle) + dy * Math.sin(angle);
    const across = dy * Math.cos(angle) - dx * Math.sin(angle);
    return Math.abs(along) <= half.x + slack && Math.abs(across) <= half.y + slack;
  });
}
