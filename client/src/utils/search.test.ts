import { createSearch } from "./search";

const searchNames = createSearch(
  [["Český Krumlov", "체스키 크룸로프"], ["Łódź"], ["Nice", "니스"], ["Venice", "베네치아"]],
  (names) => names,
);

it.each([
  ["cesky krumlov", "Český Krumlov"],
  ["LODZ", "Łódź"],
  ["체스키크룸로프", "Český Krumlov"],
  ["  venice ", "Venice"],
])("finds %j as %s", (query, expectedName) => {
  expect(searchNames(query).map(([name]) => name)).toEqual([expectedName]);
});

it("matches a Hangul syllable that is still being typed", () => {
  expect(searchNames("베넻").map(([name]) => name)).toEqual(["Venice"]);
});

it("lists a prefix match before an infix match", () => {
  const searchWords = createSearch(["Venice", "Nice"], (name) => [name]);

  expect(searchWords("nice")).toEqual(["Nice", "Venice"]);
});
