// In a browser a press is a click.
export function touchPoint({ offsetX, offsetY }: MouseEvent): { x: number; y: number } {
  return { x: offsetX ?? 0, y: offsetY ?? 0 };
}
