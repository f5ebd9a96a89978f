import { createAppConfig } from "@duru/client/createAppConfig";

export default createAppConfig({
  name: "Duru Dev",
  applicationId: "app.duru.travel.dev",
  apiUrl: process.env.API_URL,
});
