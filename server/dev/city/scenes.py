"""The logos and moving pictures of the sample TV channels and street cameras."""

import math
from dataclasses import dataclass
from functools import cache, cached_property
from importlib.resources import files
from pathlib import Path

from PIL import Image, ImageChops, ImageDraw, ImageFont, ImageOps

from dev.video.scenes import Scene, load_artwork

GLYPH_DIRECTORY = Path(__file__).with_name("glyphs")
PICTURE_SIZE = (960, 540)
LOGO_SIZE = 192
RING_COUNT = 4


@cache
def load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(str(files("kalitka.pages") / "static" / "Onest-SemiBold.ttf"), size)


@dataclass(frozen=True)
class ChannelArtwork:
    name: str
    color: str
    programme: str

    def draw_logo(self) -> Image.Image:
        logo = Image.new("RGB", (LOGO_SIZE, LOGO_SIZE), self.color)
        self._paste_glyph(logo, (LOGO_SIZE // 2, LOGO_SIZE // 2), size=112)
        return logo

    def draw_picture(self, position: float) -> Image.Image:
        """Draw rings that spread from the channel's glyph, above the programme's title."""
        picture = self._backdrop.copy()
        canvas = ImageDraw.Draw(picture, "RGBA")
        x, y = picture.width // 2, 215
        for index in range(RING_COUNT):
            progress = (position + index / RING_COUNT) % 1
            canvas.circle((x, y), progress * 560, fill=(255, 255, 255, round(36 * (1 - progress))))
        self._paste_glyph(picture, (x, y + round(10 * math.sin(position * 2 * math.tau))), size=190)
        canvas.text((x, 365), self.programme, "white", load_font(40), anchor="mm")
        return picture

    @cached_property
    def _backdrop(self) -> Image.Image:
        return ImageOps.colorize(Image.linear_gradient("L").resize(PICTURE_SIZE), self.color, "#111827")

    def _paste_glyph(self, picture: Image.Image, center: tuple[int, int], size: int) -> None:
        glyph = Image.open(GLYPH_DIRECTORY / f"{self.name}.png").resize((size, size))
        picture.paste("white", (center[0] - size // 2, center[1] - size // 2), glyph)


@dataclass(frozen=True)
class StreetArtwork:
    """A street backdrop with its own framing and light, and two lanes of traffic."""

    backdrop_name: str
    # Magnifies the backdrop towards its bottom edge, at `anchor_x` from 0 (left) to 1 (right).
    zoom: float = 1
    anchor_x: float = 0.5
    light_color: str = "white"

    def draw_picture(self, position: float) -> Image.Image:
        picture = self._backdrop.copy()
        far_car = ImageOps.mirror(load_artwork("car.png", 0.8 * self.zoom))
        near_car = load_artwork("car.png", 1.05 * self.zoom)
        progress = position + self.anchor_x + self.zoom
        for car, lane_progress, lane_height in ((far_car, 0.3 - progress, 132), (near_car, progress, 62)):
            x = round(lane_progress % 1 * (picture.width + car.width)) - car.width
            picture.paste(car, (x, picture.height - round(lane_height * self.zoom) - car.height), car)
        return picture

    @cached_property
    def _backdrop(self) -> Image.Image:
        artwork = load_artwork(self.backdrop_name)
        width, height = artwork.width / self.zoom, artwork.height / self.zoom
        left = (artwork.width - width) * self.anchor_x
        backdrop = artwork.resize(PICTURE_SIZE, box=(left, artwork.height - height, left + width, artwork.height))
        return ImageChops.multiply(backdrop, Image.new("RGB", PICTURE_SIZE, self.light_color))


CHANNEL_ARTWORKS = {
    artwork.name: artwork
    for artwork in (
        ChannelArtwork("city-one", "#1E40AF", "The Evening News"),
        ChannelArtwork("cinema", "#BE123C", "Saturday Premiere"),
        ChannelArtwork("arena", "#047857", "Match of the Week"),
        ChannelArtwork("junior", "#D97706", "Bedtime Stories"),
        ChannelArtwork("planet", "#0E7490", "Northern Seas"),
        ChannelArtwork("tempo", "#6D28D9", "Top Twenty"),
        ChannelArtwork("kitchen", "#C2410C", "Dinner in Half an Hour"),
    )
}
STREET_ARTWORKS = {
    "market-square": StreetArtwork("street-2.jpg", zoom=1.3, anchor_x=0),
    "theatre-crossing": StreetArtwork("street-3.jpg", anchor_x=0.2, light_color="#FFD9B8"),
    "station-road": StreetArtwork("street-1.jpg", zoom=1.45, anchor_x=1),
    "north-bridge": StreetArtwork("street-2.jpg", anchor_x=0.8, light_color="#C4CCF2"),
    "embankment": StreetArtwork("street-3.jpg", zoom=1.35, anchor_x=0.9),
    "park-gate": StreetArtwork("street-1.jpg", zoom=1.5, anchor_x=0.1, light_color="#FFEBCB"),
}
SCENES: dict[str, Scene] = {
    **{name: artwork.draw_picture for name, artwork in CHANNEL_ARTWORKS.items()},
    **{name: artwork.draw_picture for name, artwork in STREET_ARTWORKS.items()},
}
