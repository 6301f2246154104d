/** `reservedNames/{key}`: the name of a moderator or a planner, which nobody else may take. */
export interface ReservedName {
  userId: string;
}

/** Names that the app itself uses. users.rules has the same list. */
const APP_NAME_KEYS = ['deleteduser', '已注销用户', 'ringwood', '年轮', 'staff', '管理员'];

/** Only letters and digits count, so "Zhou_Heng" and "ｚｈｏｕ ｈｅｎｇ" are one name. The Hangul fillers draw nothing. */
function nameKeyOf(displayName: string): string {
  return displayName
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|[\u115F\u1160]/gu, '');
}

function isAppName(displayName: string): boolean {
  return APP_NAME_KEYS.includes(nameKeyOf(displayName));
}

export function reservedNamePath(displayName: string): string {
  return `reservedNames/name-${nameKeyOf(displayName)}`;
}

/** `reservation` is the document at that name's path. `uid` is null for someone who has no account yet. */
export function isNameReserved(
  displayName: string,
  reservation: ReservedName | null | undefined,
  uid: string | null,
): boolean {
  return isAppName(displayName) || (!!reservation && reservation.userId !== uid);
}
