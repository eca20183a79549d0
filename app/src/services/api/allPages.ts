/** Follows a list of meets from cursor to cursor. */
export async function allPages<Meet>(
  fetchPage: (cursor: string | undefined) => Promise<{ meets: Meet[]; nextCursor: string | null }>,
): Promise<Meet[]> {
  const meets: Meet[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    meets.push(...page.meets);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return meets;
}
