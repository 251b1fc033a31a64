import type { ColorRole } from './theme.types';

/** Colours are palette roles, so one drawing serves both themes and the PDF. */
export interface ShapeStyle {
  fill?: ColorRole;
  fillOpacity?: number;
  stroke?: ColorRole;
  strokeWidth?: number;
  /** SVG dash pattern, such as `4 3`. */
  strokeDasharray?: string;
  /** SVG transform list, such as `rotate(30 50 50)`. */
  transform?: string;
}

export interface TextGeometry {
  kind: 'text';
  x: number;
  y: number;
  text: string;
  fontSize: number;
  fontWeight?: '400' | '600' | '700';
  textAnchor?: 'start' | 'middle' | 'end';
}

type ShapeGeometry =
  | { kind: 'path'; d: string }
  | { kind: 'line'; x1: number; y1: number; x2: number; y2: number }
  | { kind: 'circle'; cx: number; cy: number; r: number }
  | { kind: 'rect'; x: number; y: number; width: number; height: number; rx?: number }
  | TextGeometry;

export type Shape = ShapeGeometry & ShapeStyle;

/** Renderer-independent vector graphics. `width` and `height` are the view box. */
export interface Drawing {
  width: number;
  height: number;
  /** Text alternative for screen readers. */
  description: string;
  shapes: Shape[];
}

export interface Point {
  x: number;
  y: number;
}
