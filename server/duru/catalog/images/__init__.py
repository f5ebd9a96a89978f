"""SVG images of the catalog: posters, locator maps and route maps."""
