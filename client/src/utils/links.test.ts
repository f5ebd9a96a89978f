import { splitLinks } from "./links";

it.each([
  ["Book at https://sbb.ch/en?to=Bern.", ["https://sbb.ch/en?to=Bern"]],
  ["(https://sbb.ch)에서, https://oebb.at에서요", ["https://sbb.ch", "https://oebb.at"]],
  ["javascript:alert(1) duru://share/abc", []],
])("finds the web addresses in %s", (text, expectedLinks) => {
  const links = splitLinks(text).filter(({ isLink }) => isLink);

  expect(links.map((link) => link.text)).toEqual(expectedLinks);
});
