import { Tag } from "../../ui";

const MAX_SHOWN_COUNT = 99;

export function UnreadCountTag({ count }: { count: number }) {
  if (count === 0) return null;
  const label = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
  return <Tag isPill tone="accent" background="solid" label={label} />;
}
