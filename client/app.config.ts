import { createAppConfig } from "./createAppConfig";

const apiUrl = process.env.API_URL;
if (!apiUrl)
  throw new Error("Set API_URL to the server's address, such as https://duru.example.com.");

export default createAppConfig({
  name: "Duru",
  applicationId: process.env.APPLICATION_ID ?? "app.duru.travel",
  apiUrl,
  linkHost: new URL(apiUrl).hostname,
});
