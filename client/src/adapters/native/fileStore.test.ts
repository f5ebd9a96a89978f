import { getDocumentAsync } from "expo-document-picker";
import { nativeFileStore } from "./fileStore";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const PATH = ["accounts", "user-1", "tickets", "file-1", "ticket.pdf"];

it("gives FormData the picked document's uri", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: "file:///a", name: "항공권.pdf", size: 9 }],
  });

  expect(await nativeFileStore.pickDocument()).toMatchObject({
    name: "항공권.pdf",
    sizeBytes: 9,
    formPart: { uri: "file:///a" },
  });
});

it("returns null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFileStore.pickDocument()).toBeNull();
});

it("finds a saved file", async () => {
  const uri = await nativeFileStore.saveFile(PATH, new Uint8Array([1]), "application/pdf");

  expect(await nativeFileStore.findFile(PATH)).toBe(uri);
});

it("deletes the files under a directory", async () => {
  await nativeFileStore.saveFile(PATH, new Uint8Array([1]), "application/pdf");

  await nativeFileStore.deleteDirectory(PATH.slice(0, 2));

  expect(await nativeFileStore.findFile(PATH)).toBeNull();
});

it("saves a name with brackets under a URI that Android accepts", async () => {
  const path = ["tickets", "[KE901]ticket.pdf"];

  const uri = await nativeFileStore.saveFile(path, new Uint8Array([1]), "application/pdf");

  expect(uri).toMatch(/\/tickets\/\(KE901\)ticket\.pdf$/);
});
