import type { Drawing } from '../../types/drawing.types';
import type { ColorRole } from '../../types/theme.types';

const GRAY_ROLES: Partial<Record<ColorRole, ColorRole>> = {
  action: 'outline',
  good: 'outline',
  caution: 'outline',
  fault: 'outline',
  text: 'textSecondary',
  goodTint: 'inset',
  sky: 'inset',
};

export function convertToGrayscale(drawing: Drawing): Drawing {
  const shapes = drawing.shapes.map((shape) => ({
    ...shape,
    fill: shape.fill && (GRAY_ROLES[shape.fill] ?? shape.fill),
    stroke: shape.stroke && (GRAY_ROLES[shape.stroke] ?? shape.stroke),
  }));
  return { ...drawing, shapes };
}
