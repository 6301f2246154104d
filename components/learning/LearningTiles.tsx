export function LearningTiles(): null {
  return null;
}
