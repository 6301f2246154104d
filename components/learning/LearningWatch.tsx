export function LearningWatch(): null {
  return null;
}
