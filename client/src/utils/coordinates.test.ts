import { formatCoordinates, parseCoordinates } from "./coordinates";

it.each([
  ["48.8584, 2.2945", "48.85840, 2.29450"],
  ["(38.7223 -9.1393)", "38.72230, -9.13930"],
  ["48,8584, 2,2945", "48.85840, 2.29450"],
  ["51.50073° N, 0.12463° W", "51.50073, -0.12463"],
  [`48°51'30.2"N 2°17'40.2"E`, "48.85839, 2.29450"],
  ["48°51′30.2″N 2°17′40.2″E", "48.85839, 2.29450"],
  ["https://www.google.com/maps/@48.85,2.29,17z/data=!3d48.8584!4d2.2945", "48.85840, 2.29450"],
  ["https://maps.apple.com/?ll=48.8584%2C2.2945&q=Tower", "48.85840, 2.29450"],
])("parses %s", (text, expected) => {
  expect(formatCoordinates(parseCoordinates(text))).toBe(expected);
});

it.each(["", "48.8584", "98.1, 2.2", "https://maps.app.goo.gl/abc", "12 Rue de Rivoli"])(
  "rejects %j",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
