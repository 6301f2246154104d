export function EditorRows(): null {
  return null;
}
