import { createAppConfig } from "./createAppConfig";

const apiUrl = process.env.API_URL;
if (!apiUrl)
  throw new Error("Set API_URL to the server's address, such as https://duru.example.com.");

export default createAppConfig({
  name: "Duru",
  applicationId: process.env.APPLICATION_ID ?? "app.duru.travel",
  apiUrl,
  buildNumber: Number(process.env.BUILD_NUMBER ?? 1),
  linkHost: new URL(apiUrl).hostname,
});
