export function NoticeSettingsRow(): null {
  return null;
}
