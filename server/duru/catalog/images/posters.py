"""A city's poster: its own file, or else its scene template filled from its palette."""

from functools import cache
from random import Random
from string import Template

import yaml
from pydantic import Field, TypeAdapter

from duru.catalog.city import Area, City, Palette, Scene
from duru.catalog.files import DATA_DIRECTORY
from duru.catalog.record import Record

POSTER_DIRECTORY = DATA_DIRECTORY / "posters"
SCENE_DIRECTORY = DATA_DIRECTORY / "scenes"
FACADE_COUNT = 4
MAX_CLOUD_OFFSET = 30
MIRROR_TRANSFORMS = ("matrix(1 0 0 1 0 0)", "matrix(-1 0 0 1 600 0)")


class PaletteColors(Record):
    accents: tuple[str, ...] = Field(min_length=1)
    facades: tuple[str, ...] = Field(min_length=FACADE_COUNT)
    slots: dict[str, str]


def render_poster(city: City) -> str:
    path = POSTER_DIRECTORY / f"{city.id}.svg"
    if path.exists():
        return path.read_text(encoding="utf-8")
    return render_scene(city)


def render_scene(city: City) -> str:
    """`city.id` seeds every variation, so a city always gets the same image."""
    random = Random(city.id)
    colors = _read_palettes()[city.palette]
    template = random.choice(_read_templates(city.scene, city.area))
    facades = random.sample(colors.facades, FACADE_COUNT)
    return template.substitute(
        colors.slots | {f"facade_{number}": color for number, color in enumerate(facades, 1)},
        city_id=city.id,
        accent=random.choice(colors.accents),
        mirror=random.choice(MIRROR_TRANSFORMS),
        cloud_offset=random.randint(-MAX_CLOUD_OFFSET, MAX_CLOUD_OFFSET),
    )


@cache
def _read_templates(scene: Scene, area: Area) -> list[Template]:
    """An area with its own architecture has a subdirectory, which replaces the default set."""
    directory = SCENE_DIRECTORY / scene
    paths = sorted(directory.glob(f"{area}/*.svg")) or sorted(directory.glob("*.svg"))
    return [Template(path.read_text(encoding="utf-8")) for path in paths]


@cache
def _read_palettes() -> dict[Palette, PaletteColors]:
    document = yaml.safe_load((DATA_DIRECTORY / "palettes.yaml").read_bytes())
    return TypeAdapter(dict[Palette, PaletteColors]).validate_python(document)
