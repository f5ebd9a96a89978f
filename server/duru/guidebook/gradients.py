"""Replaces a poster's gradients with bands of solid colour.

WeasyPrint writes an SVG gradient as a PDF tiling pattern, which Poppler's viewers leave blank.
"""

from xml.etree.ElementTree import Element, SubElement, fromstring, tostring

import numpy as np
from fontTools.pens.boundsPen import BoundsPen
from fontTools.svgLib.path import parse_path
from PIL.ImageColor import getrgb

SVG_NAMESPACE = "{http://www.w3.org/2000/svg}"
BAND_COUNT = 64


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
            _add_bands(path, outline, gradient)
    return tostring(root, encoding="unicode")


def _add_bands(group: Element, outline: Element, gradient: Element) -> None:
    """Each band reaches the bottom, so that no seam shows between two."""
    pen = BoundsPen(None)
    parse_path(outline.attrib["d"], pen)
    left, top, right, bottom = pen.bounds or (0, 0, 0, 0)
    offsets = [float(stop.get("offset", 0)) for stop in gradient]
    channels = np.transpose([getrgb(stop.attrib["stop-color"]) for stop in gradient])
    for fraction in np.linspace(0, 1, BAND_COUNT, endpoint=False):
        color = bytes(round(np.interp(fraction, offsets, values)) for values in channels)
        band_top = top + fraction * (bottom - top)
        band = f"M{left:g} {band_top:g}H{right:g}V{bottom:g}H{left:g}z"
        SubElement(group, outline.tag, fill=f"#{color.hex()}", d=band)
