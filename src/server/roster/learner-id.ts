/** A sign-in's ids are exact, except for addresses, which people write in any letter case. */
export function learnerIdFrom(account: string): string {
  return account.includes('@') ? account.toLowerCase() : account;
}
