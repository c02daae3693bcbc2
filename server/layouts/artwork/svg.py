"""SVG elements as strings, and the definitions and random numbers that one artwork shares."""

import zlib
from collections.abc import Callable, Iterable, Sequence
from functools import partial
from random import Random

from layouts.artwork.curves import Curve, build_spline, format_number
from layouts.definitions import Artwork, Palette

# An offset from 0 to 1, a colour and an opacity.
GradientStop = tuple[float, str, float]


def format_element(tag: str, content: str = "", **attributes: str | float | None) -> str:
    """Omit the attributes that are None. An underscore in a name stands for a hyphen."""
    formatted = "".join(
        f' {name.replace("_", "-")}="{value if isinstance(value, str) else format_number(value, 2)}"'
        for name, value in attributes.items()
        if value is not None
    )
    return f"<{tag}{formatted}>{content}</{tag}>" if content else f"<{tag}{formatted}/>"


def draw_path(data: str, fill: str, stroke: str | None = None, width: float = 1, opacity: float | None = None) -> str:
    """Subpaths that overlap cut holes in each other."""
    return format_element(
        "path", d=data, fill=fill, fill_rule="evenodd", fill_opacity=opacity, stroke=stroke,
        stroke_width=width if stroke else None, stroke_linejoin="round" if stroke else None,
    )  # fmt: skip


def draw_line(data: str, color: str, width: float = 1, opacity: float | None = None, dashes: str | None = None) -> str:
    return format_element(
        "path", d=data, fill="none", stroke=color, stroke_width=width, stroke_linecap="round",
        stroke_linejoin="round", stroke_dasharray=dashes, stroke_opacity=opacity,
    )  # fmt: skip


def draw_circle(center: complex, radius: float, fill: str, opacity: float | None = None) -> str:
    x, y = format_number(center.real), format_number(center.imag)
    return format_element("circle", cx=x, cy=y, r=radius, fill=fill, fill_opacity=opacity)


def draw_ring(center: complex, radius: float, color: str, width: float = 1, opacity: float | None = None) -> str:
    x, y = format_number(center.real), format_number(center.imag)
    return format_element(
        "circle", cx=x, cy=y, r=radius, fill="none", stroke=color, stroke_width=width, stroke_opacity=opacity
    )


def draw_rectangle(x: float, y: float, width: float, height: float, fill: str, opacity: float | None = None) -> str:
    return format_element("rect", x=x, y=y, width=width, height=height, fill=fill, fill_opacity=opacity)


def draw_stroke(curve: Curve, color: str, widths: Sequence[float], opacity: float | None = None) -> str:
    """Draw a brush stroke whose width takes each of `widths` at even steps along `curve`."""
    steps = [(index / (len(widths) - 1), width / 2) for index, width in enumerate(widths)]
    right = [curve.get_offset_point(position, distance) for position, distance in steps]
    left = [curve.get_offset_point(position, -distance) for position, distance in reversed(steps)]
    data = build_spline(right) + build_spline(left, command="L") + "Z"
    return format_element("path", d=data, fill=color, fill_opacity=opacity)


def move_shape(
    shape: str,
    point: complex = 0,
    angle: float = 0,
    scale: float = 1,
    *,
    aspect: float = 1,
    opacity: float | None = None,
) -> str:
    """Scale `shape` (its height also by `aspect`, which flips it if negative), rotate it, and move it to `point`."""
    transform = f"translate({format_number(point.real)} {format_number(point.imag)})" if point else ""
    transform += f"rotate({format_number(angle)})" if angle else ""
    if aspect != 1:
        transform += f"scale({format_number(scale, 3)} {format_number(scale * aspect, 3)})"
    elif scale != 1:
        transform += f"scale({format_number(scale, 3)})"
    return format_element("g", shape, transform=transform or None, opacity=opacity)


def flip_shape(shape: str) -> str:
    """Return `shape` reflected in the y axis."""
    return move_shape(shape, angle=180, aspect=-1)


def transpose_shape(shape: str) -> str:
    """Return `shape` with its x and y coordinates swapped."""
    return move_shape(shape, angle=90, aspect=-1)


class Drawing:
    """The state of one artwork while it is drawn. Its random numbers are the same in every palette."""

    def __init__(self, palette: Palette, seed: int) -> None:
        self.palette = palette
        self.random = Random(seed)
        self.definitions: dict[str, str] = {}

    def add_definition(self, tag: str, content: str, **attributes: str | float) -> str:
        """Return the id, which is a checksum of the element, so that artworks can share a document."""
        element_id = f"a{zlib.crc32(format_element(tag, content, **attributes).encode()):x}"
        self.definitions[element_id] = format_element(tag, content, id=element_id, **attributes)
        return element_id

    def define_shape(self, *parts: str) -> str:
        """Return a short reference to `parts`, for a shape that is drawn many times."""
        return f'<use href="#{self.add_definition("g", "".join(parts))}"/>'

    def define_gradient(self, tag: str, stops: Iterable[GradientStop], **attributes: str | float) -> str:
        content = "".join(
            format_element("stop", offset=offset, stop_color=color, stop_opacity=opacity if opacity < 1 else None)
            for offset, color, opacity in stops
        )
        return f"url(#{self.add_definition(tag, content, **attributes)})"

    def define_linear_fill(self, *colors: str, is_vertical: bool = False) -> str:
        stops = [(index / (len(colors) - 1), color, 1) for index, color in enumerate(colors)]
        return self.define_gradient("linearGradient", stops, x2=int(not is_vertical), y2=int(is_vertical))

    def define_fade(self, color: str, top_opacity: float, bottom_opacity: float) -> str:
        return self.define_gradient("linearGradient", [(0, color, top_opacity), (1, color, bottom_opacity)], x2=0, y2=1)

    def define_radial_fill(self, *colors: str, start: float = 0) -> str:
        """Spread `colors` from `start` to 100 units from the origin of the shape that is filled."""
        stops = [((start + (100 - start) * i / (len(colors) - 1)) / 100, color, 1) for i, color in enumerate(colors)]
        return self.define_gradient("radialGradient", stops, gradientUnits="userSpaceOnUse", cx=0, cy=0, r=100)

    def define_glow(self, color: str, opacity: float) -> str:
        stops = [(0, color, opacity), (0.45, color, opacity * 0.4), (1, color, 0)]
        return self.define_gradient("radialGradient", stops)

    def clip_shape(self, shape: str, data: str) -> str:
        clip_id = self.add_definition("clipPath", format_element("path", d=data))
        return format_element("g", shape, clip_path=f"url(#{clip_id})")

    def cut_shape(self, shape: str, holes: str) -> str:
        """Return `shape` without the parts that `holes` paints black."""
        mask_id = self.add_definition("mask", draw_rectangle(-1000, -1000, 2000, 2000, "#fff") + holes)
        return format_element("g", shape, mask=f"url(#{mask_id})")

    def wrap_shape(self, shape: str, width: float) -> str:
        """Return `shape` with a copy on each side, so that an artwork of `width` tiles without a seam."""
        return self.repeat_linearly(shape, 3, width, -width)

    def scatter_shape(self, shape: str, placements: str) -> str:
        """Draw `shape`, of radius 100, at each "x,y,radius" of `placements`, turned by up to 50 degrees."""
        circles = [map(float, placement.split(",")) for placement in placements.split()]
        return "".join(
            move_shape(shape, complex(x, y), self.random.uniform(-50, 50), radius / 100) for x, y, radius in circles
        )

    def repeat_radially(self, shape: str, count: int, start_angle: float = 0) -> str:
        reference = self.define_shape(shape)
        return "".join(move_shape(reference, angle=start_angle + 360 * index / count) for index in range(count))

    def repeat_linearly(self, shape: str, count: int, step: complex, start: complex = 0) -> str:
        reference = self.define_shape(shape)
        return "".join(move_shape(reference, start + step * index) for index in range(count))

    def mirror_shape(self, *parts: str) -> str:
        """Return `parts` and their reflection in the y axis."""
        reference = self.define_shape(*parts)
        return reference + flip_shape(reference)


DrawFunction = Callable[[Drawing], Iterable[str]]


def render_drawing(draw: DrawFunction, origin: complex, seed: int, palette: Palette) -> str:
    drawing = Drawing(palette, seed)
    body = move_shape("".join(draw(drawing)), origin)
    return format_element("defs", "".join(drawing.definitions.values())) + body


def create_artwork(
    width: float, height: float, draw: DrawFunction, *, is_centered: bool = False, seed: int = 1
) -> Artwork:
    """The origin of `draw` is the top left corner, or the centre if `is_centered`."""
    origin = complex(width, height) / 2 if is_centered else 0
    return Artwork(width, height, partial(render_drawing, draw, origin, seed))
