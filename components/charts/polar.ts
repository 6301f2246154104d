/** The point at a distance from the origin, so many turns clockwise from straight up. */
export function polar(distance: number, turns: number): [x: number, y: number] {
  const angle = 2 * Math.PI * turns;
  return [distance * Math.sin(angle), -distance * Math.cos(angle)];
}
