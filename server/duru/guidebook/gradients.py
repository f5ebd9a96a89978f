"""Replaces a poster's gradients with stretched bitmaps.

WeasyPrint writes an SVG gradient as a PDF tiling pattern, which Poppler's viewers leave blank.
"""

from base64 import b64encode
from io import BytesIO
from xml.etree.ElementTree import Element, SubElement, fromstring, tostring

import numpy as np
from fontTools.pens.boundsPen import BoundsPen
from fontTools.svgLib.path import parse_path
from PIL import Image
from PIL.ImageColor import getrgb

SVG_NAMESPACE = "{http://www.w3.org/2000/svg}"
BITMAP_HEIGHT = 256


def flatten_gradients(svg: str) -> str:
    """Only opaque gradients from a path's top to its bottom are replaced."""
    root = fromstring(svg)
    gradients = {
        f"url(#{gradient.get('id')})": gradient
        for gradient in root.iter(f"{SVG_NAMESPACE}linearGradient")
        if (gradient.get("x2"), gradient.get("y2")) == ("0", "1")
        and not any("stop-opacity" in stop.attrib for stop in gradient)
    }
    for index, path in enumerate(list(root.iter(f"{SVG_NAMESPACE}path"))):
        if (gradient := gradients.get(path.get("fill", ""))) is not None:
            clip = SubElement(root, f"{SVG_NAMESPACE}clipPath", id=f"gradient-clip-{index}")
            outline = SubElement(clip, path.tag, d=path.attrib["d"])
            path.tag, path.attrib = f"{SVG_NAMESPACE}g", {"clip-path": f"url(#{clip.get('id')})"}
            _add_bitmap(path, outline, gradient)
    return tostring(root, encoding="unicode")


def _add_bitmap(group: Element, outline: Element, gradient: Element) -> None:
    pen = BoundsPen(None)
    parse_path(outline.attrib["d"], pen)
    left, top, right, bottom = pen.bounds or (0, 0, 0, 0)
    bounds = {"x": left, "y": top, "width": right - left, "height": bottom - top}
    SubElement(
        group,
        f"{SVG_NAMESPACE}image",
        {name: f"{value:g}" for name, value in bounds.items()},
        preserveAspectRatio="none",
        href=f"data:image/png;base64,{b64encode(_render_png(gradient)).decode()}",
    )


def _render_png(gradient: Element) -> bytes:
    """One pixel wide."""
    offsets = [float(stop.get("offset", 0)) for stop in gradient]
    channels = np.transpose([getrgb(stop.attrib["stop-color"]) for stop in gradient])
    fractions = np.linspace(0, 1, BITMAP_HEIGHT)[:, np.newaxis]
    pixels = np.dstack([np.interp(fractions, offsets, values) for values in channels])
    output = BytesIO()
    Image.fromarray(pixels.round().astype(np.uint8)).save(output, "PNG")
    return output.getvalue()
