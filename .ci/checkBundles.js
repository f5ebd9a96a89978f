// Usage: node .ci/checkBundles.js EXPORT_DIRECTORY
// Fails if an exported phone bundle holds development code or is too large, and prints each bundle's size.
const fs = require("node:fs");
const path = require("node:path");

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|client\/test)\/|@duru\/dev-/;
const MAX_MEGABYTES = 9;

const exportDirectory = process.argv[2];
const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(exportDirectory, "metadata.json")));

for (const platform of ["ios", "android"]) {
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  if (!sources.includes("/client/index.tsx")) {
    throw new Error(`The ${platform} source map does not list /client/index.tsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(", ")}.`);
  }
  const megabytes = fs.statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
  if (megabytes >= MAX_MEGABYTES) {
    throw new Error(`The ${platform} bundle must be under ${MAX_MEGABYTES} MB.`);
  }
}
