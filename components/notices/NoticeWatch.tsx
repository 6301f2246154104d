export function NoticeWatch(): null {
  return null;
}
