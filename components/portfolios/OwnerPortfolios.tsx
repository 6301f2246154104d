export function OwnerPortfolios({ uid }: { uid: string }): null {
  void uid;
  return null;
}
