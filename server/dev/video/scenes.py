"""Animates the artwork for the simulated cameras. A scene draws the picture at a loop position from 0 to 1."""

import math
from collections.abc import Callable
from functools import cache
from pathlib import Path

from PIL import Image

ARTWORK_DIRECTORY = Path(__file__).parents[1] / "artwork"
CAR_PASSING_FRACTION = 0.5
VISITOR_SWAY_PIXELS = 6

Scene = Callable[[float], Image.Image]


@cache
def load_artwork(file_name: str, scale: float = 1) -> Image.Image:
    image = Image.open(ARTWORK_DIRECTORY / file_name)
    return image.resize((round(image.width * scale), round(image.height * scale)))


def draw_passing_car(backdrop_name: str, position: float, road_y: int, scale: float) -> Image.Image:
    picture, car = load_artwork(backdrop_name).copy(), load_artwork("car.png", scale)
    x = round(position / CAR_PASSING_FRACTION * (picture.width + car.width)) - car.width
    picture.paste(car, (x, road_y - car.height), car)
    return picture


def draw_courtyard(position: float) -> Image.Image:
    picture = draw_passing_car("courtyard.jpg", position, road_y=506, scale=1)
    foreground = load_artwork("courtyard-foreground.png")
    picture.paste(foreground, mask=foreground)
    return picture


def draw_street(position: float, backdrop_name: str = "street-1.jpg") -> Image.Image:
    return draw_passing_car(backdrop_name, position, road_y=716, scale=1.7)


def add_visitor(scene: Scene) -> Scene:
    def draw_scene_with_visitor(position: float) -> Image.Image:
        picture, visitor = scene(0), load_artwork("visitor.png")
        picture.paste(visitor, (round(VISITOR_SWAY_PIXELS * math.sin(position * math.tau)), 0), visitor)
        return picture

    return draw_scene_with_visitor
