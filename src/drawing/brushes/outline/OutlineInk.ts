import { BlendMode, Skia } from '@shopify/react-native-skia';
import type { SkCanvas, SkPaint, SkPath, SkSurface } from '@shopify/react-native-skia';
import type { Box, RasterView } from '../../../types/geometry';
import { runAtOnce } from '../../../utils/steps';
import type { Steps } from '../../../utils/steps';
import { makeSurface } from '../../render/pixels';
import type { Brush } from '../Brush';
import type { StrokeStyle } from '../brushes';
import { dabBounds, forEachCell } from '../dabs';
import type { Dab } from '../dabs';
import type { InkMedium } from '../InkMedium';
import { nibPolygon } from './nibPolygon';
import type { NibPolygon } from './nibPolygon';
import { sweepOutline } from './sweepOutline';

/** Steps to a path. A live stroke redraws only its last path; earlier ones are kept as pixels. */
const PIECE = 32;
const TILE = 128;

/** Flat colour: the outline that the nib sweeps, filled by Skia. */
export class OutlineInk implements InkMedium {
  private readonly nib: NibPolygon;
  private readonly colour: SkPaint = Skia.Paint();
  private readonly tiles = new Map<number, SkSurface>();
  /** The dab where the part that is not yet in the tiles starts. */
  private kept = 0;
  private rest: Dab[] = [];

  constructor(
    stroke: StrokeStyle,
    brush: Brush,
    private readonly view: RasterView,
    private readonly opacity: number,
  ) {
    this.nib = nibPolygon(brush.nib, stroke.size, view.scale);
    this.colour.setColor(Skia.Color(stroke.color));
  }

  *paintWhole(canvas: SkCanvas, dabs: Dab[], blendMode: BlendMode): Steps {
    if (blendMode !== BlendMode.SrcOver) this.colour.setBlendMode(blendMode);
    this.colour.setAlphaf(this.opacity);
    // Translucent pieces would darken each other.
    yield* this.fillPieces(canvas, dabs, this.opacity < 1 ? dabs.length : PIECE);
  }

  update(fixed: Dab[], tip: Dab[]): void {
    for (; this.kept + PIECE < fixed.length; this.kept += PIECE) {
      this.keep(fixed.slice(this.kept, this.kept + PIECE + 1));
    }
    this.rest = fixed.slice(this.kept).concat(tip);
  }

  paintLive(canvas: SkCanvas, box: Box): void {
    const depth = canvas.save();
    if (this.opacity < 1) {
      const veil = Skia.Paint();
      veil.setAlphaf(this.opacity);
      canvas.saveLayer(veil, box);
      veil.dispose();
    }
    forEachCell(box, TILE, (key, x, y) => {
      const image = this.tiles.get(key)?.makeImageSnapshot();
      if (image) canvas.drawImage(image, x, y);
      image?.dispose();
    });
    runAtOnce(this.fillPieces(canvas, this.rest, PIECE));
    canvas.restoreToCount(depth);
  }

  dispose(): void {
    this.colour.dispose();
    this.tiles.forEach((tile) => tile.dispose());
    this.tiles.clear();
  }

  private *fillPieces(canvas: SkCanvas, dabs: Dab[], steps: number): Steps {
    for (let start = 0; start < Math.max(1, dabs.length - 1); start += steps) {
      const piece = dabs.slice(start, start + steps + 1);
      if (!dabBounds(piece, this.view)) continue;
      const path = this.outline(piece);
      canvas.drawPath(path, this.colour);
      path.dispose();
      yield;
    }
  }

  private keep(piece: Dab[]): void {
    const bounds = dabBounds(piece, this.view);
    if (!bounds) return;
    const path = this.outline(piece);
    forEachCell(bounds, TILE, (key, x, y) => {
      const tile = this.tiles.get(key) ?? makeSurface({ width: TILE, height: TILE });
      this.tiles.set(key, tile);
      const canvas = tile.getCanvas();
      canvas.save();
      canvas.translate(-x, -y);
      canvas.drawPath(path, this.colour);
      canvas.restore();
    });
    path.dispose();
  }

  private outline(piece: Dab[]): SkPath {
    return Skia.Path.Polygon(sweepOutline(piece, this.nib), true);
  }
}
